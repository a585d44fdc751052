import { RowGroup } from '@/components/ui';
import AutopayRow from '../AutopayRow';

export default function RentOptions({ lease }) {
  return (
    <RowGroup>
      <AutopayRow lease={lease} />
    </RowGroup>
  );
}
