export function PlaceChooser(_props: { onChosen: () => void }): null {
  return null;
}
