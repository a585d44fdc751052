import RoleTabs from '@/components/navigation/RoleTabs';

export default function TenantTabs() {
  return <RoleTabs userRole="tenant" />;
}
