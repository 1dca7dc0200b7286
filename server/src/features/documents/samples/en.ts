import type { SampleTexts } from './texts';

export const englishSamples: SampleTexts = {
  contract: {
    title: 'Treatment contract',
    paragraphs: [
      'I ask the practice to examine and treat my animal. I am its owner, or I act with the owner’s consent, and I am of full age.',
      'The practice explains the findings, the proposed treatment and the likely cost before anything beyond the examination is done. If I can’t be reached in an emergency, it may do what is needed to save the animal’s life or spare it suffering.',
      'I will pay for the examination, treatment, medicines and laboratory work by the date on the bill. Payment is due for careful treatment; a cure can’t be promised.',
      'If I can’t keep an appointment, I will cancel it as early as possible.',
    ],
  },
  anaesthesia: {
    title: 'Anaesthetic information',
    paragraphs: [
      'Some examinations and treatments need sedation or a general anaesthetic. The vet will speak to me first, unless it is an emergency.',
      'Every anaesthetic carries a risk, even for a healthy animal and with careful monitoring. It includes allergic reactions, problems with breathing or circulation and, rarely, death. Age, excess weight and existing illness raise the risk. A blood test beforehand can help to judge it.',
      'I will follow the practice’s instructions on feeding before an anaesthetic. They differ between species: rabbits, guinea pigs and other small animals must not go without food unless the vet says so.',
      'I will tell the practice about all known illnesses, medicines and earlier reactions. I have read this information and can ask questions at any time.',
    ],
  },
  privacy: {
    title: 'Data protection agreement',
    paragraphs: [
      'The practice stores my name and contact details, my animal’s records, my appointments and my bills in order to treat my animal and to charge for it.',
      'It passes data to laboratories, to vets it refers us to and to payment providers only as far as the treatment or the payment needs, and to authorities where the law requires it.',
      'I agree to receive messages about appointments, documents and bills in the app and by e-mail. I can withdraw this consent for the future at any time.',
      'I can ask the practice to show, correct or erase my data, and I can complain to a data protection authority. Bills, signed documents and clinical records are kept for as long as the law requires.',
    ],
  },
  history_form: {
    title: 'Medical history form',
    paragraphs: [
      'Your answers help the vet to prepare. With your signature you confirm that they are right to the best of your knowledge.',
    ],
  },
  questions: {
    appetite: 'How is your animal’s appetite?',
    takes_medication: 'Is your animal on any medication?',
    medication: 'If so, which, and how much?',
    conditions: 'Known illnesses, allergies or operations',
    weight_kg: 'Weight in kg',
    last_wormed: 'Last worming',
  },
  appetites: ['Normal', 'Less than usual', 'More than usual'],
};
