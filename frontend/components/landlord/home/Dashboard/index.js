import UnreadMessagesTile from '@/components/common/messages/UnreadMessagesTile';
import { Grid, Stack } from '@/components/ui';
import OpenWorkTile from '../../work-orders/OpenWorkTile';
import AlertList from '../AlertList';
import RentSummaryCard from '../RentSummaryCard';

export default function Dashboard({ home }) {
  return (
    <Grid minWidth={400} gap="md">
      <Stack gap="md">
        <RentSummaryCard home={home} />
        <Grid>
          <OpenWorkTile home={home} />
          <UnreadMessagesTile home={home} />
        </Grid>
      </Stack>
      <AlertList home={home} />
    </Grid>
  );
}
