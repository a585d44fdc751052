import { useLocalSearchParams } from 'expo-router';
import OrderDetail from '@/components/landlord/work-orders/OrderDetail';
import TicketDetail from '@/components/tenant/repairs/TicketDetail';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useUser';
import { getWorkOrder } from '@/store/endpoints/work-orders';

export default function WorkOrderScreen() {
  const { id } = useLocalSearchParams();
  const query = useScreenQuery(getWorkOrder, { id });
  const Detail = useUser().role === 'landlord' ? OrderDetail : TicketDetail;
  return <Detail query={query} />;
}
