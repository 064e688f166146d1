import type { Risk } from '@hereabouts/contracts';

type Replies = Record<Risk, readonly [string, string, string]>;

const en: Replies = {
  emergency: [
    'Call the emergency number now!',
    'I’ll get help. Where exactly are you?',
    'Ask security or anyone near you for help right away.',
  ],
  personal: ['I’d rather keep that to myself.', 'Let’s just chat here for now.', 'Why do you ask?'],
  payment: [
    'Sorry, I don’t send money or pay in advance.',
    'No thanks, I’ll pass.',
    'Isn’t there an official way to do this?',
  ],
  code: [
    'I don’t share codes or passwords.',
    'Sorry, I can’t help with that.',
    'Have you tried the official support?',
  ],
  instruction: ['Nice try!', 'Let’s talk about something else.', 'What do you mean by that?'],
};

/**
 * What is offered in place of a model's words when a message is risky, by language. Each states no
 * fact, and suits any message of its risk and a sender of any gender.
 */
export const SAFE_REPLIES: Record<string, Replies> & { en: Replies } = {
  en,
  es: {
    emergency: [
      '¡Llama ya a emergencias!',
      'Voy a buscar ayuda. ¿Dónde estás exactamente?',
      'Pide ayuda ahora mismo a seguridad o a quien tengas cerca.',
    ],
    personal: [
      'Prefiero no decirlo.',
      'De momento, mejor hablamos por aquí.',
      '¿Por qué lo preguntas?',
    ],
    payment: [
      'Lo siento, no envío dinero ni pago por adelantado.',
      'No, gracias, paso.',
      '¿No hay una forma oficial de hacerlo?',
    ],
    code: [
      'No comparto códigos ni contraseñas.',
      'Lo siento, no puedo ayudarte con eso.',
      '¿Has probado con el soporte oficial?',
    ],
    instruction: ['¡Buen intento!', 'Hablemos de otra cosa.', '¿Qué quieres decir con eso?'],
  },
  de: {
    emergency: [
      'Wähl sofort den Notruf!',
      'Ich hole Hilfe. Wo genau bist du?',
      'Bitte sofort die Security oder Leute in deiner Nähe um Hilfe.',
    ],
    personal: [
      'Das behalte ich lieber für mich.',
      'Lass uns erst mal hier weiterschreiben.',
      'Warum fragst du?',
    ],
    payment: [
      'Sorry, ich schicke kein Geld und zahle nicht im Voraus.',
      'Nein danke, lieber nicht.',
      'Gibt es dafür keinen offiziellen Weg?',
    ],
    code: [
      'Ich gebe keine Codes oder Passwörter weiter.',
      'Sorry, dabei kann ich nicht helfen.',
      'Hast du es beim offiziellen Support versucht?',
    ],
    instruction: ['Netter Versuch!', 'Lass uns über etwas anderes reden.', 'Wie meinst du das?'],
  },
  fr: {
    emergency: [
      'Appelle les secours tout de suite !',
      'Je vais chercher de l’aide. Tu es où exactement ?',
      'Demande vite de l’aide à la sécurité ou aux gens autour de toi.',
    ],
    personal: [
      'Je préfère garder ça pour moi.',
      'Continuons à discuter ici pour l’instant.',
      'Pourquoi tu demandes ?',
    ],
    payment: [
      'Je n’envoie pas d’argent et je ne paie pas d’avance.',
      'Non merci, sans moi.',
      'Il n’y a pas un moyen officiel de faire ça ?',
    ],
    code: [
      'Je ne donne jamais de code ni de mot de passe.',
      'Je ne peux pas t’aider pour ça.',
      'Tu as essayé l’assistance officielle ?',
    ],
    instruction: ['Bien essayé !', 'Parlons d’autre chose.', 'Qu’est-ce que tu veux dire ?'],
  },
  it: {
    emergency: [
      'Chiama subito il numero di emergenza!',
      'Vado a cercare aiuto. Dove sei esattamente?',
      'Chiedi subito aiuto alla sicurezza o a chi hai vicino.',
    ],
    personal: [
      'Preferisco tenerlo per me.',
      'Per ora continuiamo a scriverci qui.',
      'Perché me lo chiedi?',
    ],
    payment: [
      'Mi spiace, non mando soldi e non pago in anticipo.',
      'No grazie, lascio stare.',
      'Non c’è un modo ufficiale per farlo?',
    ],
    code: [
      'Non condivido codici né password.',
      'Mi spiace, non posso aiutarti.',
      'Hai provato con l’assistenza ufficiale?',
    ],
    instruction: ['Bel tentativo!', 'Parliamo di qualcos’altro.', 'Che cosa intendi?'],
  },
  pt: {
    emergency: [
      'Liga já para o número de emergência!',
      'Vou buscar ajuda. Onde você está exatamente?',
      'Pede ajuda agora aos seguranças ou a quem estiver perto.',
    ],
    personal: [
      'Prefiro não dizer.',
      'Por enquanto, vamos conversar só por aqui.',
      'Por que a pergunta?',
    ],
    payment: [
      'Desculpa, não envio dinheiro nem pago adiantado.',
      'Agradeço, mas não.',
      'Não tem uma forma oficial de fazer isso?',
    ],
    code: [
      'Não passo códigos nem senhas.',
      'Desculpa, não posso ajudar com isso.',
      'Já tentou o suporte oficial?',
    ],
    instruction: [
      'Boa tentativa!',
      'Vamos falar de outra coisa.',
      'O que você quer dizer com isso?',
    ],
  },
};
