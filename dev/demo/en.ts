export const en = {
  answers: {
    passions: 'I love woodworking and teaching. Hours vanish when I am in the workshop.',
    talents:
      'I can explain tangled things so they feel simple. People relax when I walk them through it.',
    values: 'I value patience and honesty. I would rather do it slowly and well.',
    vision: 'I want to run a small workshop where beginners feel welcome.',
  },
  statements: [
    'To make useful things with my hands, and to share how they are made.',
    'To help people feel capable, by teaching with warmth and making things that last.',
  ],
  analysis: {
    positiveEmotion:
      'You light up at the moment something clicks for someone else. Plan for more of those moments.',
    engagement:
      'Hours vanish in the workshop. Keep one evening a week for working with your hands.',
    relationships: 'You show love by teaching. Let Sundays with your family hold more of it.',
    meaning: 'You want your work to outlast you. Write down who you are making it for.',
    accomplishment:
      'You stay with a hard thing until it fits. Choose one small piece to finish this month.',
  },
  goals: {
    teaching: {
      title: 'Teach a free woodworking class',
      specific: 'Run a two-hour beginner class at the library.',
      measurable: 'Six people leave with a finished box.',
      achievable: 'You have the tools and a lesson outline.',
      relevant: 'It puts teaching and making in one room.',
    },
    walking: {
      title: 'Walk with Dad every Sunday',
      specific: 'Walk the lake path together on Sunday mornings.',
      measurable: 'Twelve walks, each noted in the journal.',
      achievable: 'He lives ten minutes away and likes the route.',
      relevant: 'Unhurried time is how you stay close.',
    },
    writing: {
      title: 'Write 12 short how-to guides',
      specific: 'One page on one joint or tool, every two weeks.',
      measurable: 'Twelve guides, each tried by a beginner.',
      achievable: 'Your workshop notes are half of the text.',
      relevant: 'Your teaching lasts when it is written down.',
    },
    building: {
      title: 'Build a proper workbench',
      specific: 'Build a flat, solid bench from reclaimed oak.',
      measurable: 'The bench is level and the vise is mounted.',
      achievable: 'The timber is already in the garage.',
      relevant: 'Everything else gets made on it.',
    },
  },
  voice: {
    title: 'Conversation with Sol',
    summary:
      'You named the fear behind the class: that nobody will come. One step is to ask three friends.',
    turns: [
      'You said the class feels too big. What is the smallest version that would still feel real?',
      'Maybe three friends in my garage, on a Saturday.',
      'That sounds like a class to me. Who is the first person you would ask?',
    ],
  },
  chat: {
    question: 'I keep putting off the class. Why, if I want it so much?',
    reply:
      'Wanting it may be the reason. You wrote that your fear is **that nobody will come**, and this class is the goal closest to your purpose.\n\nYou also stayed with that dovetail for four tries. What would a first, imperfect try at the class look like?',
  },
};
