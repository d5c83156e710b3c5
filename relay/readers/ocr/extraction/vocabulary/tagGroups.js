export const ORDINAL_TAGS = ['firstParty', 'secondParty', 'thirdParty', 'fourthParty', 'fifthParty', 'sixthParty'];

export const ROLE_TAGS = ['donor', 'recipient', ...ORDINAL_TAGS];

export const RELATION_TAGS = ['father', 'husband'];

export const ADDRESS_TAGS = ['address', 'postOffice', 'upazila', 'district', 'otherPlace'];

export const PERSON_DETAIL_TAGS = [...RELATION_TAGS, ...ADDRESS_TAGS, 'mother', 'personalDetail', 'share'];

export const SURVEY_TAGS = ['survey', 'relativeSurvey', 'mutation'];

/** Words that occur in sentences, and never in a heading or a name. */
export const PROSE_TAGS = ['verb', 'negation', 'firstPerson', 'secondPerson', 'narrativeOpening'];

export const VALUE_TAGS = ['area', 'money', 'shareAmount', 'date'];

export const CORRECTING_TAGS = ['replacement', 'erroneous', 'corrected'];
