export const PLACE_KINDS = ['carpark', 'petrol', 'repair'] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place {
  id: string;
  kind: PlaceKind;
  name: string;
  lat: number;
  lng: number;
  /** A second line for the row, such as the street or the carpark's type. */
  detail?: string;
}

/** The format of assets/data/places.json. */
export interface PlacesFile {
  /** The notice that each kind's licence requires wherever its places are shown. */
  credits: Record<PlaceKind, string>;
  places: Place[];
}
