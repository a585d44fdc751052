export default function AdvertiseRow() {
  return null;
}
