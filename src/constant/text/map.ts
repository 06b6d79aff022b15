import { formatCount } from './plural';

export const map = {
  directions: {
    label: 'Directions',
    noAddress: 'Add this patient’s address to get directions.',
    noApp: 'Couldn’t open your navigation app. Choose another in Settings.',
  },
  addressCheck: {
    house: 'Found on the map',
    street: 'Found on the map. The pin marks the street, not the house.',
    zip: 'Found on the map. The pin is approximate: the center of the ZIP code.',
    city: 'Found on the map. The pin is approximate: the center of the city.',
    not_found:
      'We couldn’t find this address. Add the ZIP code, or the city and state. You can still save it.',
    offline: 'We’ll put this address on the map when you’re back online.',
  },
  pinStates: {
    manual: 'Pin set by hand',
    exact: 'Found on the map',
    approximate: 'Approximate pin',
    notFound: 'We couldn’t find this address on the map',
    pending: 'Goes on the map at the next sync',
    noAddress: 'No address yet',
  },
  movePin: {
    title: 'Move pin',
    place: 'Place pin',
    hint: 'Drag the map until the pin is on the front door.',
    zoomHint: 'Zoom in on the home, or use your location.',
    useLocation: 'Use my location',
    save: 'Save pin',
    saved: 'Pin saved',
    unavailable: {
      title: 'The map isn’t available here',
      message:
        'When you’re at the patient’s home, use your location as the pin.',
    },
    located: {
      title: 'Location found',
      message: 'Save it as this patient’s pin.',
    },
    missing: {
      title: 'Patient not found',
      message: 'This patient is no longer on this phone.',
    },
  },
  arrivalOffer: {
    title: 'Is this the patient’s home?',
    message:
      'Save this spot as the pin, for better drive times and directions.',
    accept: 'Use my location',
    locating: 'Finding your location…',
    decline: 'Not now',
  },
  noLocation: 'Couldn’t get your location. Check that location is turned on.',
  noPreciseLocation:
    'Couldn’t get an exact location. Turn on precise location, or try again outdoors.',
  showMyLocation: 'Show my location',
  yourLocation: 'Your location',
  nextStop: 'Next stop',
  firstStop: 'First stop',
  currentStop: 'Current visit',
  formatCall: (name: string) => `Call ${name}`,
  formatStopPin: (number: number, name: string) => `Stop ${number}, ${name}`,
  formatCluster: (count: number) => formatCount(count, 'patient'),
  formatTraffic: (duration: string) => `+${duration} traffic`,
  estimateSuffix: ', est.',
  patientsHere: 'Patients at this spot',
  formatUnlocated: (count: number) =>
    `${formatCount(count, 'visit')} not on the map`,
  empty: {
    title: 'No patients on the map yet',
    message: 'A pin appears for each patient who has an address.',
  },
  unavailable: {
    title: 'The map isn’t available',
    message: 'Directions still open in your navigation app.',
    stops: 'Stops',
    nearbyPatients: 'Patients nearby',
  },
};
