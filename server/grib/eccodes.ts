import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const TIME_LIMIT = 10 * 60_000;
const TOOLS = ['grib_get', 'grib_to_netcdf'] as const;

/** Runs one of ecCodes' tools and returns what it printed. Fails with the tool's own first complaint. */
export async function runTool(
  tool: (typeof TOOLS)[number],
  args: string[],
  signal?: AbortSignal,
): Promise<string> {
  const options = { signal, timeout: TIME_LIMIT, maxBuffer: 64 * 2 ** 20 };
  const { stdout, stderr } = await promisify(execFile)(tool, args, options).catch(
    (error: { code?: unknown; stderr?: string }) => {
      throw new Error(
        error.code === 'ENOENT'
          ? `FORECAST_DIR needs ecCodes, and its ${tool} is not on the PATH. On Debian or Ubuntu: apt-get install libeccodes-tools`
          : `${tool}: ${error.stderr?.trim().split('\n')[0] || `ended with ${String(error.code)}`}`,
      );
    },
  );
  // grib_to_netcdf reports success even after a field that it could not decode.
  const complaint = /ECCODES ERROR[ :]*(.*)/.exec(stderr);
  if (complaint) throw new Error(`${tool}: ${complaint[1]}`);
  return stdout;
}

export async function requireTools(): Promise<void> {
  for (const tool of TOOLS) await runTool(tool, ['-V']);
}
