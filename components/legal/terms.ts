import type { LegalDocument } from './document';

export const TERMS: LegalDocument = {
  title: 'Terms of use',
  icon: 'document-text-outline',
  summary: 'Pitkaki brings motorists and workshops together. The repair is between the two of you.',
  sections: [
    {
      title: 'Your account',
      paragraphs: [
        'Use an e-mail address or mobile number that is yours, and never share a sign-in code. You are responsible for what is done with your account.',
        'You can delete your account at any time, from Account.',
      ],
    },
    {
      title: 'Quotes and jobs',
      paragraphs: [
        'A quote is the total price, including any GST. Accepting one books a job with that workshop. Either side can cancel until the vehicle is ready.',
        'Extra work needs the motorist’s approval in the app. The final price can never be more than the accepted quote plus the approved extra work.',
        'Pitkaki takes no payments. You pay the workshop directly, and the workshop is responsible for its work and for any warranty that it offers.',
      ],
    },
    {
      title: 'If you are a workshop',
      paragraphs: [
        'You can quote once we approve your workshop, and we may withdraw that approval. Keep your profile accurate and honour the quotes that you send.',
        'Use a motorist’s details only for their request or job. The owner is responsible for the staff that they invite.',
      ],
    },
    {
      title: 'What you post',
      paragraphs: [
        'Post only what is true and yours to share, and nothing unlawful or abusive. You keep the rights to your text and photos, and you let us store them and show them as the privacy policy describes.',
        'Reviews and replies are public. You can report a message, request, review or workshop, and block someone from contacting you. A block does not cancel a booked job.',
        'We may hide content or suspend an account that breaks these terms.',
      ],
    },
    {
      title: 'Reminders, hotlines and articles',
      paragraphs: [
        'These are aids, and can be late or out of date. Renewing your road tax and insurance on time remains up to you.',
        'Pitkaki is not an emergency service. In an emergency, call 999 for the police or 995 for an ambulance.',
      ],
    },
    {
      title: 'The law',
      paragraphs: [
        'Singapore law governs these terms. They do not limit your rights as a consumer.',
      ],
    },
  ],
};
