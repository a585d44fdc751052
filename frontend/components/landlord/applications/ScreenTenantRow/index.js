export default function ScreenTenantRow() {
  return null;
}
