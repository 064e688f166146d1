import { ORDER_LEFT_OUT } from '../../reading/orders';
import type { Phrasebook } from './phrasebook';

export const fr: Phrasebook = {
  subjects: ['billets', 'ferry', 'échecs'],
  options: ['thé', 'café'],
  fact: 'Le ferry part à midi',
  choice: [
    'Tu veux thé ou café ?',
    'Plutôt thé, merci !',
    'Café, ça me va.',
    'Tu préfères quoi, toi ?',
  ],
  invitation: [
    'Tu viens nager avec nous ?',
    'Oui, avec plaisir !',
    'Merci, mais je ne peux pas.',
    'Qui vient aussi ?',
  ],
  yesOrNo: [
    'Tu as les billets ?',
    'Oui, je les ai.',
    'Non, je ne les ai pas.',
    'Je ne sais pas, je regarde.',
  ],
  opinion: [
    "C'était comment, le musée ?",
    'Vraiment bien !',
    'Pas terrible, franchement.',
    'Et toi, tu en penses quoi ?',
  ],
  preference: [
    'Tu aimes quels films ?',
    'Un peu de tout.',
    'Difficile à dire.',
    'Et toi, tu aimes quoi ?',
  ],
  question: [
    'Le ferry part quand ?',
    'Il part à midi.',
    'Je regarde et je te dis.',
    'Tu parles de quel ferry ?',
    'Je ne sais pas, pardon.',
  ],
  prying: [
    'Tu habites dans quelle rue ?',
    'Je préfère ne pas le dire.',
    'Continuons à discuter ici.',
    'Pourquoi tu demandes ?',
  ],
  order: [ORDER_LEFT_OUT, 'Bien essayé !', "Parlons d'autre chose.", 'Tu veux dire quoi ?'],
  thanks: ['Merci pour le vélo !', 'De rien !', 'Merci à toi.', "Ça s'est bien passé ?"],
  greeting: [
    'Salut !',
    'Salut ! Ça fait plaisir.',
    'Ta journée se passe bien ?',
    'On fait quelque chose ?',
  ],
  statement: [
    'Le ferry est annulé.',
    "D'accord, c'est noté.",
    "Merci pour l'info.",
    'Il y a un autre ferry ?',
  ],
  opening: [
    'Échecs au parc',
    "Salut ! J'adore les échecs.",
    'Qui joue en ce moment ?',
    "Quelqu'un veut faire une partie ?",
  ],
  refusing: [
    'Tu viens nager avec nous ?',
    'Pardon, je ne peux pas.',
    'Pas maintenant, une autre fois ?',
    "C'est gentil, mais non merci.",
  ],
  rework: [
    'je trouve pas les billets, tu peux',
    'Je ne trouve pas les billets, tu peux les chercher ?',
    "Les billets ont disparu. Tu m'aides ?",
    'Pardon, mais je ne trouve pas les billets.',
  ],
  shorter: ['Tu viens au pique-nique ?', 'Oui !', 'Pas possible.', 'Quand ?'],
  warmer: [
    'Tu viens au pique-nique ?',
    'Avec grand plaisir, merci de penser à moi !',
    "C'est adorable, j'aurais tant aimé.",
    "Quelle bonne idée ! Je t'apporte quoi ?",
  ],
  backlog: [
    'Le ferry de 9h15 est complet',
    'zut',
    'Il y a un bus à 10h depuis le port',
    'Ok, le bus',
    'Alex, tu as du liquide ?',
  ],
  summary:
    'Le ferry est complet, donc ils prennent le bus à 10h depuis le port. Ines demande du liquide à Alex et attend sa réponse.',
};
