import { clientOf } from '../acting/client.js';
import { renderListingPhotos } from './listing-photos.js';
import { THIS_MONTH } from './story.js';

const LISTING_TEXT = {
  title: 'Bright one-bedroom with new carpet',
  description: [
    'A quiet second-floor apartment in a six-unit brick building, with tall windows that face south. Freshly painted, with new carpet in the bedroom.',
    'Water and trash are included. There is a laundry in the basement and one parking space. Cats are welcome.',
  ].join('\n\n'),
};

/** The applicants are fictional. `actions` are the landlord's requests, one on each following day. */
const APPLICANTS = [
  {
    daysAgo: 6,
    actions: ['screening', 'decline'],
    answers: {
      fullName: 'Victor Hale',
      applicantEmail: 'victor@example.com',
      dob: '1984-11-02',
      monthlyIncomeCents: 210_000,
      employer: 'Hale Lawn Care',
      priorAddress: '77 Foundry Street, Newark, OH 43055',
      consent: true,
    },
  },
  {
    daysAgo: 4,
    actions: ['screening'],
    answers: {
      fullName: 'Nadia Brooks',
      applicantEmail: 'nadia@example.com',
      dob: '1991-04-23',
      monthlyIncomeCents: 465_000,
      employer: 'Linden Family Clinic',
      priorAddress: '9 Elm Street, Dayton, OH 45402',
      consent: true,
    },
  },
  {
    daysAgo: 3,
    actions: [],
    answers: {
      fullName: 'Theo Marchetti',
      applicantEmail: 'theo@example.com',
      dob: '1999-08-15',
      monthlyIncomeCents: 352_000,
      employer: 'Northgate Print Shop',
      priorAddress: '1520 Summit Street, Columbus, OH 43201',
      consent: false,
    },
  },
  {
    daysAgo: 1,
    actions: [],
    answers: {
      fullName: 'Yolanda Pierce',
      applicantEmail: 'yolanda@example.com',
      dob: '1961-01-30',
      monthlyIncomeCents: 398_000,
      employer: "Teacher's pension",
      priorAddress: '304 Orchard Lane, Lancaster, OH 43130',
      consent: true,
    },
  },
];

export function planListings(story) {
  story.on(story.daysAgo(8), () => publishListing(story));
  for (const applicant of APPLICANTS) planApplication(story, applicant);
}

async function publishListing(story) {
  const { landlord, tenancies } = story;
  const { unit } = tenancies.find(({ pays }) => pays === 'leavesOwing');
  const photos = await Promise.all(
    (await renderListingPhotos()).map((jpeg) => landlord.upload(jpeg)),
  );
  const draft = await landlord.post('/listings', {
    ...LISTING_TEXT,
    unitId: unit.id,
    rentCents: unit.rentCents,
    availableOn: story.date(THIS_MONTH + 1, 1),
    photoIds: photos.map(({ id }) => id),
  });
  story.listing = await landlord.post(`/listings/${draft.id}/publish`);
}

function planApplication(story, { daysAgo, actions, answers }) {
  let application;
  story.on(story.daysAgo(daysAgo), async () => {
    const path = `/public/listings/${story.listing.publicSlug}/applications`;
    application = await clientOf(story.site).post(path, answers);
  });
  actions.forEach((action, index) =>
    story.on(story.daysAgo(daysAgo - index - 1), () =>
      story.landlord.post(`/applications/${application.id}/${action}`),
    ),
  );
}
