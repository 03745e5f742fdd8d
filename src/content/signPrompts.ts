// Model-written prompts for reflection. Each starts from the sign's attested gloss; all that
// follows from it is ours and is not a Maya teaching. In the order of the signs.

export interface SignPrompts {
  readonly reading: string;
  readonly question: string;
  readonly action: string;
}

export const SIGN_PROMPTS: readonly SignPrompts[] = [
  {
    reading:
      'A waterlily roots in mud that no one sees and opens on the surface. Most beginnings are like that: dark, slow and unimpressive. Be kind today to whatever in your life is still under water.',
    question: 'What is just starting, and what does it need from you?',
    action: 'Take the first step on something you have been putting off.',
  },
  {
    reading:
      'Wind is known only by what it moves, and breath is the wind you carry with you. Your words travel the same way, further than you see them go. Notice today what they stir.',
    question: 'What have you been meaning to say?',
    action: 'Step outside or open a window, and follow ten slow breaths.',
  },
  {
    reading:
      'At night the eyes need a while to adjust, and then there is more to see than you expected. Some questions are like that. You can sit with one without switching on every light.',
    question: 'What do you notice only when things go quiet?',
    action: 'Sit somewhere dim and quiet, with no screen.',
  },
  {
    reading:
      'A kernel of maize is both food and seed, and a net holds the harvest together. Some of what you have is for using now and some is for keeping. It helps to know which is which.',
    question: 'What are you saving that is ready to be used?',
    action: 'Prepare something today that you will be glad of next week.',
  },
  {
    reading:
      'A snake meets the ground with its whole length and sheds a skin once it is too tight. Your body also keeps close track of things. Ask it how the day is going before you ask your calendar.',
    question: 'What have you outgrown?',
    action: 'Stretch gently from head to foot, and notice where you are tight.',
  },
  {
    reading:
      'This sign is drawn as a skull, and it is no omen. Things end, and those who came before us leave habits, recipes and turns of phrase behind. There is room today for remembering, and for letting something be over.',
    question: 'Who taught you something that you still use?',
    action: 'Recall someone who came before you, and do one thing their way.',
  },
  {
    reading:
      'The sign named for the deer is drawn as a hand. A deer stands lightly on four legs, alert without hurry; a hand can hold without squeezing. Try that kind of steadiness on whatever you pick up today.',
    question: 'Where would a lighter grip work better?',
    action: 'Make or mend something with your hands.',
  },
  {
    reading:
      'Venus is the evening star for months, slips out of sight, and comes back before dawn. It was there the whole time. Look today for something good that you have stopped seeing because it is always around.',
    question: 'What has ripened while you were not watching?',
    action: 'Look at the sky, and name three things that are going well.',
  },
  {
    reading:
      'Water goes round what it cannot move, and jade is shaped by long rubbing. Neither is in a hurry. Think today about what flows to you from other people, and what flows back.',
    question: 'Whom do you owe a thank-you?',
    action: 'Return a favour, or something you borrowed.',
  },
  {
    reading:
      'A dog walks beside you without needing to know the plan. Loyalty is mostly made of small, dull, repeated things: turning up, waiting, being glad. Notice who does them for you.',
    question: 'Who can count on you, and do they know it?',
    action: 'Check in on a friend you have not heard from.',
  },
  {
    reading:
      'Howler monkeys greet the morning at full volume, with no sign of embarrassment. Making things asks for a little of that nerve. Play is allowed today, even in serious work.',
    question: 'What would you make if no one were going to judge it?',
    action: 'Draw, sing or build something just for the fun of it.',
  },
  {
    reading:
      'Soft rain does more for a field than a downpour, because it has time to sink in. A long road is covered the same way. Give some credit today to the small efforts that no one applauds.',
    question: 'Which small habit has carried you furthest?',
    action: 'Add one small step to a long task.',
  },
  {
    reading:
      'Young maize stands upright on a slender stalk, held by roots that spread wider than it looks. Growing things need support and room in equal measure. So do the people you live among.',
    question: 'What holds you up, and what do you hold up?',
    action: 'Tend one corner of your home, or a plant in it.',
  },
  {
    reading:
      'A jaguar spends far longer watching than leaping, and moves through its forest with little noise. Strength can be quiet. See today what you learn by paying attention before you act.',
    question: 'What do you already know but have not admitted?',
    action: 'Find a tree, a bird or a patch of ground, and watch it closely.',
  },
  {
    reading:
      'From an eagle’s height the fences disappear and the shape of the valley shows. The same eye can still pick out one small thing in the grass. Try both views today: first the whole, then the detail that matters.',
    question: 'How would this week look from a year away?',
    action: 'Find a long view, and choose the one thing that matters most this week.',
  },
  {
    reading:
      'Wax keeps the mark of whatever pressed on it, and a little warmth makes it smooth again. Mistakes leave marks too. Today is as good as any for bringing some warmth to an old one.',
    question: 'What could you forgive, in yourself or someone else?',
    action: 'Put one small thing right, with an apology if it needs one.',
  },
  {
    reading:
      'The earth seems still and is always moving. Ideas are sturdier when they have touched the ground: tried, measured, walked around. Take one out of your head today and see how it stands.',
    question: 'Which belief of yours is due for a test?',
    action: 'Check one thing that you have been assuming.',
  },
  {
    reading:
      'A flint blade is made by taking pieces away, one careful strike after another. Clarity often comes the same way. An edge is a tool, though, so be gentle about where you point it.',
    question: 'What would be clearer with something removed?',
    action: 'Clear away one thing that you no longer need.',
  },
  {
    reading:
      'A storm is loud, and then the air is clean and the cisterns are full. People who shelter together tend to start talking. Think today about who you would wait out the weather with.',
    question: 'What needs airing?',
    action: 'Do something useful for your household or your street.',
  },
  {
    reading:
      'The last of the twenty signs is a face, named for the lord and the sun. The sun gives its light without choosing who deserves it. Look back over the round of days, and be generous about what you see.',
    question: 'What have you brought to a finish lately?',
    action: 'Tell someone exactly what you admire in them.',
  },
];
