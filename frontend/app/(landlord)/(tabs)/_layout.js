import RoleTabs from '@/components/navigation/RoleTabs';

export default function LandlordTabs() {
  return <RoleTabs userRole="landlord" />;
}
