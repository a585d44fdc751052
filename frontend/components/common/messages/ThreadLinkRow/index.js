export default function ThreadLinkRow() {
  return null;
}
