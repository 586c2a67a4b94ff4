const WORDS = `Zero One Two Three Four Five Six Seven Eight Niner
  Alfa Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike
  November Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray
  Yankee Zulu`.split(/\s+/);

/** In the NATO alphabet: "33U XP" is "Three Three Uniform, X-ray Papa". */
export const spell = (reference: string) =>
  reference
    .split(' ')
    .map(group =>
      Array.from(group, sign => WORDS[parseInt(sign, 36)]).join(' '),
    )
    .join(', ');
