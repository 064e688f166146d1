import { foldedWords, foldText } from '@hereabouts/contracts';

// These lists only sharpen a search. In a language without one, common words count for little
// because many messages hold them, and a question is known by its mark.

/** For each language: the words that open a question, and others that say nothing of its subject. */
const LANGUAGES = [
  {
    openers: `where where's when when's what what's who who's which why how anyone anybody any
      does is are can`,
    fillers: `a about actually after again all also am an and anything anywhere around as at be
      been before best bring but buy by can't could did do don't else find for from get getting go
      going good got guys had has have he hello her here hey hi him his i i'm i've if in into isn't it
      it's just know knows like looking me much my near nearby nearest closest need no not now of off
      on or our out place please pls really seen sell selling sells she should so some somebody someone
      something somewhere still tell thanks that the their them there there's they this time to today
      tonight too up us use want was we were will with would yet you your`,
  },
  {
    openers: 'dónde cuándo cuál cuánto quién alguien',
    fillers: `a al algo algún alguna aquí cerca cómo comprar con conseguir de del el en encontrar es
      está están favor hay hola la las lo los me mi para por puede puedo qué sabe se son un una y`,
  },
  {
    openers: 'wo wann wer wie warum welche welcher gibt gibts',
    fillers: `am an auf bekomme bitte das dem den der die ein eine einen es finde für hallo hat hier
      ich im in ist jemand kann kaufen man mein meine mit nach noch sind um und von was weiß wir zu zum zur`,
  },
  {
    openers: `quand combien pourquoi quel quelle quelqu'un`,
    fillers: `a acheter au aux bonjour ce comment dans de des du en est et ici il je la le les ma mon
      on où peut peux pour près que qui quoi sait se sont svp t trouver un une y`,
  },
  {
    openers: `dove dov'è quale qualcuno`,
    fillers: `a al c'è che chi ci ciao come comprare con cosa da del della di è gli i il in la le lo
      mi mio per posso può quando quanto qui sa si sono trovare trovo un una vicino`,
  },
  {
    openers: 'onde cadê qual quem alguém',
    fillers: `a aqui as com como comprar da de do é em encontrar está favor fica há meu minha na no o
      olá os para perto por posso quando quanto que sabe tem um uma`,
  },
  {
    openers: 'waar wanneer hoe welke',
    fillers:
      'de een en er het hier iemand ik in is kan kopen mijn naar op te van vind voor wat weet zijn',
  },
  {
    openers: 'где когда сколько кто',
    fillers: 'а в взять есть здесь и как купить ли можно на найти тут что я',
  },
  {
    openers: '请问',
    fillers: `哪 哪里 哪儿 在 在哪 在哪里 有 有没有 吗 呢 的 是 我 可以 什么 怎么 时候
      どこ いつ 何 は が を に で の か です ます あり ありま す`,
  },
];

export const OPENERS = LANGUAGES.flatMap(({ openers }) => foldedWords(openers));

export const FILLERS_BY_LANGUAGE = LANGUAGES.map(
  ({ openers, fillers }) => new Set(foldedWords(`${openers} ${fillers}`))
);

/** Names for the things that people look for in a strange place. Any of a line finds the others. */
export const SYNONYMS = [
  'toilet, loo, restroom, bathroom, wc, portaloo, baño, aseo, klo, bagno, banheiro',
  'water, tap, refill, fountain, agua, wasser, eau, acqua',
  'atm, cash, cashpoint, money, cajero, geldautomat, bancomat',
  'pay, card, contactless, cashless',
  'medic, first aid, doctor, paramedic, nurse, hurt, injured, arzt, médecin',
  'pharmacy, chemist, drugstore, farmacia, apotheke',
  'charge, charger, battery, power bank, socket, cargar, aufladen',
  'wifi, wi-fi, internet, wlan',
  'signal, reception, coverage',
  'phone, mobile, iphone, móvil',
  'food, eat, hungry, comida, essen',
  'vegan, vegetarian, veggie, plant based',
  'coffee, espresso, latte, café, kaffee',
  'beer, pint, lager, cerveza, bier, birra',
  'taxi, cab, uber',
  'lift, ride, carpool',
  'bus, shuttle, coach, navette',
  'train, rail, tren, zug',
  'metro, subway, tube, underground',
  'parking, car park',
  'bike, bicycle, cycle',
  'entrance, entry, gate, entrada, eingang',
  'exit, way out, salida, ausgang, sortie',
  'locker, cloakroom, storage, luggage, bag drop',
  'lost, found, missing, handed in',
  'wallet, purse',
  'bag, backpack, rucksack',
  'rubbish, trash, garbage, litter, bin',
  'child, children, kid',
  'price, cost, £, €, $',
  'start, begin, kick off',
  'end, finish, close, shut, until',
  'cancelled, called off',
  'weather, forecast, rain, storm',
  'sunscreen, sun cream, sunblock, spf',
  'wheelchair, accessible, disabled, step free',
  'merch, merchandise, t-shirt, souvenir',
  'ticket, wristband, box office',
  'schedule, timetable, line-up, lineup, programme',
  'smoke, cigarette, vape',
  'dog, pet',
  'queue, line, wait',
].map(line => line.split(', ').map(foldText));
