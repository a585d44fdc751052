import { renderCaptionedImage } from '../acting/files.js';
import { leaseOn } from './leasing.js';

// Each line is `[daysAgo, sender, body, photoCaption]`. A sender reads the thread before writing.
const CONVERSATIONS = {
  'Sam Ferreira': [
    [12, 'tenant', 'Hi Dana, could I keep a bike in the basement?'],
    [12, 'landlord', 'Of course. The rack by the laundry is free, and your front door key fits.'],
    [11, 'tenant', 'Is this the one?', 'Bike rack'],
    [11, 'landlord', "That's it."],
    [2, 'tenant', "My paycheck is late this month. I'll pay in full as soon as it lands."],
    [1, 'landlord', 'Thanks for letting me know, Sam. You can pay part of it now if that helps.'],
  ],
  'Ruth Okafor': [
    [5, 'landlord', 'The water will be off on Thursday from 9 to 11 while the meter is replaced.'],
    [1, 'tenant', "We're away next week. Could you take in any parcels?"],
    [1, 'tenant', 'They usually end up here.', 'Front porch'],
  ],
  'Marcus Bell': [
    [2, 'tenant', 'May we paint the small bedroom? We were thinking of a pale green.'],
  ],
  'Priya Raman': [
    [20, 'tenant', 'Which day does recycling go out?'],
    [19, 'landlord', 'Every other Tuesday, in the blue cart.'],
  ],
};

export function planMessages(story) {
  for (const [tenantName, lines] of Object.entries(CONVERSATIONS)) {
    const tenancy = story.tenancies.find(({ tenants }) => tenants[0].name === tenantName);
    for (const [daysAgo, sender, body, photoCaption] of lines) {
      story.on(story.daysAgo(daysAgo), () => {
        const client = sender === 'landlord' ? story.landlord : tenancy.tenant;
        return sendMessage(client, leaseOn(tenancy, story.today), { body, photoCaption });
      });
    }
  }
}

async function sendMessage(client, lease, { body, photoCaption }) {
  const path = `/leases/${lease.id}/messages`;
  const photo = photoCaption && (await client.upload(await renderCaptionedImage(photoCaption)));
  await client.post(`${path}/read`);
  await client.post(path, { body, photoId: photo?.id });
}
