import type { LegalDocument } from './document';

const OPEN_DATA_LICENCE = {
  label: 'Singapore Open Data Licence',
  url: 'https://data.gov.sg/open-data-licence',
};

export const CREDITS: LegalDocument = {
  title: 'Data credits',
  icon: 'map-outline',
  summary: 'Pitkaki uses open data from these publishers. None of them endorses the app.',
  sections: [
    {
      title: 'Carparks',
      paragraphs: [
        'Where Nearby names HDB as its source, it contains information from HDB Carpark Information, published by the Housing & Development Board on data.gov.sg under the Singapore Open Data Licence version 1.0.',
      ],
      link: OPEN_DATA_LICENCE,
    },
    {
      title: 'Petrol stations and repair centres',
      paragraphs: [
        'Locations are taken from, or checked against, data © OpenStreetMap contributors, available under the Open Database Licence (ODbL).',
      ],
      link: { label: 'OpenStreetMap copyright', url: 'https://www.openstreetmap.org/copyright' },
    },
    {
      title: 'Areas',
      paragraphs: [
        'Contains information from the Master Plan 2019 planning areas, published by the Urban Redevelopment Authority (URA) under the Singapore Open Data Licence version 1.0.',
      ],
      link: OPEN_DATA_LICENCE,
    },
    {
      title: 'Type and icons',
      paragraphs: [
        'The typeface is Poppins, under the SIL Open Font Licence 1.1. The icons are Ionicons, under the MIT Licence.',
      ],
    },
  ],
};
