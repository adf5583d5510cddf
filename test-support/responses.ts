import type * as Api from '@/services/api/generated';

const CREATED_AT = '2027-01-09T01:12:00Z';

/** A time at which the rows below are current. A test that renders them sets its clock to it. */
export const RESPONSE_TIME = new Date('2027-01-09T02:00:00Z');

export const motorist: Api.User = {
  id: 'motorist',
  role: 'motorist',
  displayName: 'Mei Ling',
  email: 'mei@example.com',
  phone: null,
  workshopId: null,
  isWorkshopOwner: false,
  notifyNewRequests: true,
  createdAt: CREATED_AT,
};

export const workshopOwner: Api.User = {
  ...motorist,
  id: 'owner',
  role: 'workshop',
  displayName: 'Ravi',
  workshopId: 'workshop',
  isWorkshopOwner: true,
};

const vehicle: Api.Vehicle = {
  id: 'vehicle',
  plate: 'SGA4137A',
  make: 'Toyota',
  model: 'Corolla',
  year: 2019,
  mileageKm: 0,
  roadTaxExpiry: '2027-01-09',
  insuranceExpiry: null,
  remindRoadTax: true,
  remindInsurance: true,
  source: 'manual',
};

const record: Api.ServiceRecord = {
  id: 'record',
  vehicleId: vehicle.id,
  jobId: null,
  workshopId: null,
  date: '2026-08-14',
  workshopName: '',
  workDone: 'Four tyres',
  priceCents: 0,
  mileageKm: 0,
  warrantyUntil: null,
};

const workshop: Api.Workshop = {
  id: 'workshop',
  name: 'Bishan Brake Works',
  address: '1 Sin Ming Drive',
  lat: 1.36,
  lng: 103.83,
  services: ['brakes'],
  areas: ['bishan'],
  phone: null,
  openingHours: [{ weekday: 1, opensAt: '09:00', closesAt: '18:00' }],
  ratingAvg: 5,
  ratingCount: 1,
  approved: true,
  isFavourite: true,
  starCounts: [0, 0, 0, 0, 1],
  trackRecord: { jobCount: 5, billedAsQuotedCount: 0, onTimeCount: 5 },
};

const problem = {
  vehicleId: vehicle.id,
  vehicle,
  category: 'brakes',
  categoryName: 'Brakes',
  description: 'Grinding when braking',
  photoUrls: ['/uploads/photo'],
  motoristName: motorist.displayName,
  createdAt: CREATED_AT,
};

const request: Api.RepairRequest = {
  ...problem,
  id: 'request',
  status: 'open',
  area: 'bishan',
  areaName: 'Bishan',
  lat: null,
  lng: null,
  quoteCount: 2,
  lowestPriceCents: 25_000,
  expiresAt: '2027-01-16T01:12:00Z',
};

const terms = {
  requestId: request.id,
  workshopId: workshop.id,
  workshop,
  estHours: 24,
  warrantyMonths: 0,
  earliestDropOffDate: null,
};

const quote: Api.Quote = {
  ...terms,
  id: 'quote',
  priceCents: 25_000,
  note: '',
  validUntil: '2027-01-16',
  status: 'pending',
  isExpired: false,
  createdAt: CREATED_AT,
};

const job: Api.Job = {
  ...problem,
  ...terms,
  id: 'job',
  quoteId: quote.id,
  status: 'booked',
  workshopPhone: null,
  workshopOpeningHours: workshop.openingHours,
  motoristPhone: null,
  quotePriceCents: 25_000,
  quoteNote: '',
  changeOrders: [
    {
      id: 'change',
      jobId: 'job',
      description: 'Replace brake fluid',
      priceCents: 8000,
      extraHours: 0,
      photoUrl: null,
      status: 'pending',
      createdAt: CREATED_AT,
    },
  ],
  agreedTotalCents: 25_000,
  dropOffAt: null,
  estimatedReadyAt: null,
  revisedReadyAt: null,
  delayReason: null,
  readyAt: null,
  collectedAt: null,
  finalPriceCents: null,
  workDone: null,
  defaultWorkDone: 'Brakes',
  mileageKm: null,
  cancelReason: null,
  timeline: [{ status: 'booked', actorRole: 'motorist', movedAt: CREATED_AT }],
};

const message: Api.Message = {
  id: 'message',
  threadId: 'thread',
  senderId: workshopOwner.id,
  senderRole: 'workshop',
  clientId: 'client',
  sequence: 1,
  body: 'Come by at ten',
  photoUrl: null,
  sentAt: CREATED_AT,
  readAt: null,
};

const thread: Api.Thread = {
  id: 'thread',
  kind: 'job',
  requestId: request.id,
  jobId: job.id,
  motoristId: motorist.id,
  workshopId: workshop.id,
  otherPartyName: workshop.name,
  vehicle,
  categoryName: 'Brakes',
  lastMessage: message,
  lastMessageAt: CREATED_AT,
  unreadCount: 0,
  otherPartyReadSequence: 0,
};

const article: Api.Article = {
  id: 'article',
  category: 'advice',
  title: 'When to change tyres',
  summary: 'Check the tread.',
  body: '## Tread\n\nLook for the **wear bars**.\n\n- Front\n- Rear',
  coverUrl: null,
  publishedAt: CREATED_AT,
};

const notification: Api.Notification = {
  id: 'notification',
  kind: 'job_ready',
  title: 'Ready for collection',
  body: 'SGA4137A is ready.',
  subjectType: 'job',
  subjectId: job.id,
  createdAt: CREATED_AT,
  readAt: null,
};

function buildPage(...items: unknown[]) {
  return { items, nextCursor: null };
}

/** The body of each GET route, by path. Numbers are 0 where they may be, since a bare 0 crashes a phone. */
export const RESPONSES = {
  '/articles': buildPage(article),
  '/articles/article': article,
  '/blocks': buildPage(),
  '/catalog': {
    areas: [
      { id: 'bishan', name: 'Bishan', region: 'Central', lat: 1.35, lng: 103.84, aliases: [] },
    ],
    categories: [{ id: 'brakes', name: 'Brakes' }],
    services: [{ id: 'brakes', name: 'Brakes' }],
    providers: { sms: true, push: true, identity: true },
  },
  '/dashboard': {
    openRequestCount: 0,
    pendingQuoteCount: 0,
    activeJobCount: 1,
    dropOffsToday: [job],
    collectionsToday: [],
  },
  '/favourites': buildPage(workshop),
  '/jobs': buildPage(job),
  '/jobs/job': job,
  '/me/workshop': workshop,
  '/me/workshop/staff': buildPage({ ...workshopOwner, isOwner: true, joinedAt: CREATED_AT }),
  '/notifications': { ...buildPage(notification), unreadCount: 0 },
  '/open-requests': buildPage(request),
  '/quotes': buildPage(quote),
  '/requests': buildPage(request),
  '/requests/request': request,
  '/requests/request/quotes': buildPage(quote, {
    ...quote,
    id: 'second-quote',
    priceCents: 28_500,
  }),
  '/threads': buildPage(thread),
  '/threads/thread': thread,
  '/threads/thread/messages': buildPage(message),
  '/unread-counts': { job: 0, general: 0 },
  '/vehicles': buildPage(vehicle),
  '/vehicles/vehicle/service-records': { ...buildPage(record), yearSpendCents: 0 },
  '/workshops': buildPage(workshop),
  '/workshops/workshop': workshop,
  '/workshops/workshop/reviews': buildPage(),
};
