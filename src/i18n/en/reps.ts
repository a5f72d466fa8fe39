export const reps = {
  title: 'Find a rep',
  subtitle: 'Order semen or ask for advice',
  searchPlaceholder: 'Postal code or state',
  headings: {
    all: 'All reps',
    noMatch: 'All reps',
    nearest: 'Nearest first',
    matches: 'Matching reps',
  },
  noMatch: 'No rep is listed for “{{query}}”, so here are all of them.',
  relations: {
    serves: 'Serves {{area}}',
    nearby: 'Near {{area}}',
  },
  estimate: 'about',
  distances: {
    us: '{{distance}} mi',
    metric: '{{distance}} km',
  },
  location: {
    request: 'Use my location',
    denied: 'Location is off for Sirebook. Type your postal code or state.',
    unavailable:
      'Your location could not be found. Check that location is on, or type your postal code or state.',
  },
  offline: 'Connect once to load the reps. After that they stay on this phone.',
  empty: {
    title: 'No reps listed yet',
    message: 'Your supplier’s reps will appear here, ready to call, text or email.',
  },
  removed: {
    title: 'This rep is no longer listed',
    message: 'Look up who serves your area now.',
  },
  myRep: 'My rep',
  myRepHint: 'Gets your questions about bulls',
  fields: {
    phone: 'Phone',
    email: 'Email address',
    states: 'States',
    postalCodes: 'Postal codes',
  },
  morePostalCodes: '{{postalCodes}} and {{omittedCount, number}} more',
  contact: {
    call: 'Call',
    text: 'Text',
    email: 'Email',
  },
  contactFailures: {
    call: 'The call did not start. The number is {{address}}.',
    text: 'No messaging app opened. The number is {{address}}.',
    email: 'No email app opened. The address is {{address}}.',
  },
  ask: {
    myRep: 'Ask my rep',
    anyRep: 'Ask a rep',
    otherRep: 'Ask another rep',
    topic: 'Ask about {{bull}}',
    prefilled: 'Your text or email will ask about {{bull}}.',
    subject: 'Question about {{bull}}',
    body: 'Hello {{rep}}, I am interested in {{bull}} ({{details}}). Could you tell me the price and availability?',
  },
} as const;
