export default function OpenWorkTile() {
  return null;
}
