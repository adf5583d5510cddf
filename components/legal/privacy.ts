import type { LegalDocument } from './document';

export const PRIVACY: LegalDocument = {
  title: 'Privacy policy',
  icon: 'lock-closed-outline',
  summary: 'We keep what the app needs to work. There are no adverts, trackers or analytics in it.',
  sections: [
    {
      title: 'What we store',
      paragraphs: [
        'Your name, your role, and your e-mail address or mobile number. For each signed-in phone, when it was last used and the token that sends it notifications.',
        'What you add: vehicles, service history, driver details, favourites, requests, quotes, jobs, reviews, messages, photos, reports, blocks and a workshop’s profile. We remove the location and other hidden data from every photo.',
        'Messages are stored on our server. They are not end-to-end encrypted. When you report something, we read it and your report. The other side is not told.',
      ],
    },
    {
      title: 'What workshops see',
      paragraphs: [
        'Any workshop sees an open request’s category, description and area, and the vehicle’s make, model and year. Approved workshops also see its photos and mileage, and your name once you share a chat.',
        'The workshop whose quote you accept also sees your name and plate and, while the job is active, your mobile number. A workshop’s staff share its chats and jobs.',
        'No workshop sees your e-mail address, exact location, licence, expiry dates, service history or another workshop’s quote.',
      ],
    },
    {
      title: 'What other users see',
      paragraphs: [
        'A review shows its stars, comment, date and type of repair, the first word of your name, and your vehicle’s make and model. An approved workshop’s profile is open to everyone who uses Pitkaki.',
      ],
    },
    {
      title: 'Your location',
      paragraphs: [
        'If you allow it, the app reads your location while you use it, never in the background. It is saved with a request that you post, and sent to our server to sort workshops by distance. Nearby works out distances on your phone.',
      ],
    },
    {
      title: 'Importing from national ID',
      paragraphs: [
        'We ask only for your driving licence and vehicle details, and add them to your account once you confirm them. We never ask for or store your NRIC number.',
      ],
    },
    {
      title: 'Other services',
      paragraphs: [
        'Sign-in codes and notifications pass through the e-mail, SMS and push services that deliver them. A notification never holds the text of a chat message.',
        'Maps come from Apple or Google, depending on your phone, so they learn which area you are viewing.',
      ],
    },
    {
      title: 'How long we keep it',
      paragraphs: [
        'Notifications are deleted after 90 days, and photos that you never attach after one day. To limit sign-in codes, we keep a scrambled form of the contact and IP address for about a day. A phone is signed out after 400 days without use.',
        'Everything else stays until you delete it or your account. The app keeps a copy on your phone for use offline, and clears it when you sign out.',
      ],
    },
    {
      title: 'Deleting your account',
      paragraphs: [
        'Choose Delete account in Account. This erases your name, contacts, vehicles, service history, driver details, favourites, messages, photos, reports, request descriptions and review comments.',
        'The other side keeps its past jobs, amounts and stars, with the vehicle’s make, model, year and mileage but no name or plate, and whatever it wrote itself. A workshop’s quotes, job notes and replies stay under the workshop’s name.',
      ],
    },
  ],
};
