// prettier-ignore
const ADJECTIVES = [
  'Amber', 'Bold', 'Breezy', 'Bright', 'Brisk', 'Calm', 'Cheery', 'Clever', 'Cobalt', 'Coral',
  'Cosy', 'Curious', 'Dapper', 'Daring', 'Dreamy', 'Eager', 'Gentle', 'Golden', 'Happy', 'Hazel',
  'Indigo', 'Jade', 'Jolly', 'Keen', 'Kind', 'Lucky', 'Lunar', 'Mellow', 'Merry', 'Misty',
  'Nimble', 'Olive', 'Plucky', 'Quiet', 'Rosy', 'Sandy', 'Silver', 'Sunny', 'Swift', 'Witty',
] as const;

/** Each is also the name of its icon. */
// prettier-ignore
const ANIMALS = [
  'bat', 'bee', 'bird', 'butterfly', 'cat', 'dog', 'dolphin', 'duck', 'elephant', 'fish', 'horse',
  'jellyfish', 'kangaroo', 'koala', 'ladybug', 'owl', 'panda', 'penguin', 'rabbit', 'shark',
  'sheep', 'snail', 'turtle', 'unicorn',
] as const;

export type AliasAnimal = (typeof ANIMALS)[number];

function pick(words: readonly string[]): string {
  return words[Math.floor(Math.random() * words.length)] ?? '';
}

/** An adjective and an animal, different from `previous`. Aliases are not unique. */
export function randomAlias(previous?: string): string {
  const animal = pick(ANIMALS);
  const alias = `${pick(ADJECTIVES)} ${animal.charAt(0).toUpperCase()}${animal.slice(1)}`;
  return alias === previous ? randomAlias(previous) : alias;
}

export function aliasAnimal(alias: string): AliasAnimal | undefined {
  // In a pulse, a number may follow the animal.
  const word = alias.split(' ')[1]?.toLowerCase();
  return ANIMALS.find(animal => animal === word);
}

export function readsAsAlias(name: string): boolean {
  return ADJECTIVES.some(word => name.startsWith(`${word} `)) && aliasAnimal(name) !== undefined;
}
