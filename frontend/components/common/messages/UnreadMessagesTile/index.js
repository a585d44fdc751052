export default function UnreadMessagesTile() {
  return null;
}
