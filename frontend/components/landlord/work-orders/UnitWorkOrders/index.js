export default function UnitWorkOrders() {
  return null;
}
