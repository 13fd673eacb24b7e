import type { nearby as korean } from '../ko/nearby';
import type { Translation } from '../types';

export const nearby: Translation<typeof korean> = {
  title: 'Nearby merchants',
  here: 'Nearest to me',
  change: 'Change area',
  category: 'Category',
  all: 'All',
  map: 'Map of merchants',
  empty: {
    title: 'No merchants here',
    body: 'Try another category or district.',
  },
  location: {
    use: 'Use my location',
    finding: 'Finding your location',
    blocked: 'Location access is off. You can search by district below.',
    noFix: 'Your location could not be found. Switch location on, or search by district below.',
  },
  districts: {
    search: 'Search by district',
    example: 'e.g. Jongno',
    none: 'No matching district has merchants',
    noneBody: 'Try the name of a city, county or district.',
  },
  shop: {
    address: 'Address',
    hours: 'Hours',
    phone: 'Phone',
    distance: 'Distance',
  },
  refusals: {},
};
