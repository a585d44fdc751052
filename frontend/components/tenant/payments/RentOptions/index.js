export default function RentOptions() {
  return null;
}
