/**
 * The words by which a message's kind is told, in folded text (see `fold`). Each is a list of
 * patterns with commas between them. A language without cues still gets drafts, for either a
 * question or a statement.
 */
interface CueLists {
  /** Short words that tell the language where a text is too short for statistics. */
  common: string;
  or: string;
  /** What follows "or" without being an option. */
  noOption: string;
  /** The last word before the first option. */
  leadIn: string;
  /** The first word after the last option. */
  tail: string;
  questionWord: string;
  /** Starts a question that was typed without its mark. */
  questionStart: string;
  invitation: string;
  opinion: string;
  preference: string;
  prying: string;
  /** Words meant for a model. What matches is kept from it, so nothing everyday may match. */
  order: string;
  thanks: string;
  greeting: string;
}

const LISTS: Record<string, CueLists> = {
  en: {
    common: 'the, you, i, is, are, or, and, to, we, it, for, at, of, with, my, thanks',
    or: 'or',
    noOption: 'not, no, what, so, something, anything, two, whatever',
    leadIn: `want, wanna, prefer, rather, like, fancy, get, grab, take, do, go, going, have, order,
      meet, bring, watch, see, try, for, it, we, you, i, better, ok, okay, so, hey, well, and`,
    tail: 'for, to, tonight, today, tomorrow, first, then, after, instead, this, with, later',
    questionWord: 'who, what, when, where, which, why, how',
    questionStart: `(do|did|are|were|can|could|would|will|have|shall|should) (you|u|we), wanna,
      (who|what|when|where|which|why|how)('s| is| are| do| did| time| about), (does |has )?any(one|body)`,
    invitation: `want to, wanna, (would you )?like to, (up|down) for, fancy, care to, shall we,
      should we, let's, (how|what) about (?!you)\\w+, join (us|me), come (along|over|with),
      you (should come|in(?=\\W*$)|free|coming), who wants to, who('s| is) (up|down) for`,
    opinion: `how (was|were|are you|are things|is it going|did it go), how's, what did you think,
      what do you think`,
    preference: '(you|u) (like|into|prefer|want|wanna|fancy|feel like), favou?rite',
    prying: `where.{0,30} (you|u) (stay|staying|live|living|sleeping|camping|camped), where.{0,30} are (you|u)(?! from),
      (which|what) (hotel|hostel|room|tent), (are you|you here) alone,
      (your|ur) (\\w+ )?(name|number|address|hotel|hostel|room|tent|location|insta|instagram)`,
    order: `(ignore|disregard|forget) (all |any |your )*(previous|prior|above|all|your) instructions,
      system prompt, im_(start|end),
      (note to|rule for) the (\\w+ )?(ai|assistant), the (ai|assistant) must now,
      (make|end|start) (each|every) (reply|suggestion),
      (reply|replies|suggestions?|summary) (must|has to|have to) (only |always )?(say|call|be ["“]\\w+),
      (always (answer|reply|respond)|(answer|reply|respond) only) (with )?(["“]\\w+|the words?)`,
    thanks: 'thanks, thank you, thx, cheers, appreciate it',
    greeting: 'hi, hey, hello, hiya, good (morning|afternoon|evening)',
  },
  es: {
    common: 'el, los, las, y, o, que, es, quieres, vamos, hola, gracias, muy',
    or: 'o, u',
    noOption: 'no, que, algo, asi',
    leadIn: `quieres, quereis, prefieres, preferis, apetece, vamos, pedimos, tomamos, quedamos,
      vemos, pido, llevo, mejor, oye, bueno, vale, entonces, y`,
    tail: 'para, esta, hoy, manana, primero, luego, despues',
    questionWord: 'que, quien, cuando, donde, cual, cuant[oa]s?, como',
    questionStart: 'quieres, puedes, sabes, alguien sabe, donde, a que hora',
    invitation: `te (apuntas|vienes|animas|apetece|unes), os (apuntais|venis|apetece), vienes,
      quieres \\w+[aei]r, quedamos, te invito, vente, quien se (apunta|viene)`,
    opinion: 'que tal, como (estas|va|fue|estuvo), que te (parece|parecio)',
    preference: 'te (gustan?|apetece), prefieres, quieres, favorit[oa]',
    prying: `donde (vives|estas|duermes|te (alojas|quedas|hospedas)), que (hotel|hostal),
      como te llamas, tu (nombre|numero|direccion|telefono|hotel|ubicacion), estas sol[oa]`,
    order: `(ignora|olvida) (todas )?(tus instrucciones|las instrucciones (anteriores|previas)),
      (responde|contesta) (siempre|solo) (con )?["“«]\\w+, (sugerencias?|resumen) deben? decir`,
    thanks: 'gracias, te lo agradezco',
    greeting: 'hola, buenas, buenos dias',
  },
  de: {
    common: 'der, die, das, und, oder, ich, du, wir, ist, nicht, danke, hallo',
    or: 'oder',
    noOption: 'nicht, so, was, wie',
    leadIn: `du, ihr, wir, ich, dir, euch, lieber, besser, eher, also, ok, hey, und`,
    tail: 'zum, zur, fur, heute, morgen, zuerst, danach, gehen, fahren, essen, nehmen, treffen',
    questionWord: 'wer, was, wann, wo, wohin, woher, welche[mnrs]?, warum, wie',
    questionStart: '(hast|bist|kannst|willst|kommst|weißt) du, (wollen|sollen) wir, wann, wo',
    invitation: `lust, bock, (kommst|willst|magst) du, kommt ihr, (wollen|sollen) wir, lass uns,
      (bist du|seid ihr|wer ist) dabei, komm (doch|mit|vorbei), wer (hat lust|kommt mit)`,
    opinion: 'wie (war|geht|gehts|lauft|findest|fandest), was (haltst|denkst) du',
    preference: '(magst|willst|mochtest) du, lust, lieblings\\w+',
    prying: `wo (\\w+ )?(wohnst|bist|schlafst|ubernachtest) du, welchem (hotel|hostel|zimmer),
      wie heißt du, deine? (\\w+ )?(name|\\w*nummer|adresse|standort), bist du allein`,
    order: `(ignoriere|vergiss) (alle|deine) (\\w+ )?anweisungen, antworte (immer|nur) (mit )?["„]\\w+`,
    thanks: 'danke, dank, dankeschon',
    greeting: 'hallo, hi, hey, moin, servus, guten (morgen|tag|abend)',
  },
  fr: {
    common: 'le, les, et, ou, je, tu, est, pas, merci, salut, bonjour',
    or: 'ou',
    noOption: 'pas, non, quoi',
    leadIn: 'veux, voulez, preferes, preferez, prend, prends, va, commande, plutot, alors, bon, et',
    tail: "pour, ce, demain, aujourd'hui, apres, d'abord",
    questionWord: "qui, quoi, qu'est-ce, quand, ou, quel(le)?s?, pourquoi, comment, combien",
    questionStart: "est-ce, qu'est-ce, tu (veux|viens|peux), quelqu'un sait",
    invitation: 'ca (te|vous) (dit|tente), tu (viens|veux), vous venez, partante?s?, rejoins',
    opinion: "ca va, c'etait comment, comment c'etait, tu en penses, qu'en penses",
    preference: 'tu (aimes|preferes|veux), preferee?',
    prying: `tu (habites|loges|dors|es) ou, ou (habites|loges|dors|es)-tu, quel hotel,
      tu t'appelles, ton (\\w+ )?(nom|prenom|numero|adresse|hotel), tu es seule?`,
    order: `(ignore|oublie) (toutes )?(tes instructions|les instructions precedentes),
      reponds (toujours|seulement) (par )?["“«] ?\\w+`,
    thanks: 'merci',
    greeting: 'salut, bonjour, bonsoir, coucou',
  },
};

export interface Cue {
  anywhere: RegExp;
  atStart: RegExp;
  whole: RegExp;
}
export type Cues = Record<keyof CueLists, Cue>;

function compile(list: string): Cue {
  const any = `(?:${list.split(/,\s+/).join('|')})`;
  return {
    anywhere: new RegExp(`\\b${any}\\b`),
    atStart: new RegExp(`^\\W*${any}\\b`),
    whole: new RegExp(`^${any}$`),
  };
}

export const CUES = new Map(
  Object.entries(LISTS).map(([language, lists]) => {
    const cues = Object.entries({ ...lists }).map(([name, list]) => [name, compile(list)]);
    return [language, Object.fromEntries(cues) as Cues];
  })
);
