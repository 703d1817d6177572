const { CodeGenerator } = require('expo/config-plugins');

/**
 * A change to a generated Kotlin or Swift file, which adds `code` at the line that `anchor` matches, or `offset`
 * lines below it. Prebuild fails if that line is gone, and a second prebuild replaces what the first added.
 * @param {{ tag: string, code: string, anchor: RegExp, offset: number }} addition
 * @returns {<File extends { modResults: { contents: string } }>(file: File) => File}
 */
module.exports =
  ({ code, ...place }) =>
  (file) => {
    const src = file.modResults.contents;
    const merged = CodeGenerator.mergeContents({ src, newSrc: code, comment: '//', ...place });
    file.modResults.contents = merged.contents;
    return file;
  };
