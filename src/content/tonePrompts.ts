// Model-written prompts for reflection. They picture the 13 tones as one piece of work from start
// to finish; that picture is ours and is not a Maya teaching.

export interface TonePrompts {
  readonly theme: string;
  readonly reading: string;
  /** How to go about the sign's action. */
  readonly manner: string;
}

export const TONE_PROMPTS: readonly TonePrompts[] = [
  {
    theme: 'beginning',
    reading:
      'A single dot opens a new run of thirteen days. Nothing has to be finished yet. It is enough to choose a direction and take a step small enough to repeat.',
    manner: 'Keep it small: five minutes is enough.',
  },
  {
    theme: 'weighing two sides',
    reading:
      'Two dots sit side by side. Where you feel pulled two ways, try stating each side so fairly that the other would agree with the wording.',
    manner: 'Afterwards, tell one other person about it.',
  },
  {
    theme: 'getting moving',
    reading:
      'Three dots make a row, and a row points somewhere. Thinking has had its turn; some things only become clear once your hands or feet are busy.',
    manner: 'Take a short walk first, and begin as soon as you are back.',
  },
  {
    theme: 'giving things a shape',
    reading:
      'Four dots, like the four corners of a room. A plan gets easier to live in when it has edges: a time, a place, and a point where it is done.',
    manner: 'Choose a time and a place for it now.',
  },
  {
    theme: 'gathering what you have',
    reading:
      'At five the dots gather into one bar, as fingers close into a hand. Take stock of what is already within reach before you go looking for more.',
    manner: 'Use only what you already have to hand.',
  },
  {
    theme: 'finding a rhythm',
    reading:
      'A bar and a dot: something settled, and one more step on top. This is the ordinary middle of things, where showing up again matters more than feeling inspired.',
    manner: 'Tie it to something you do every day, such as making breakfast.',
  },
  {
    theme: 'pausing at the middle',
    reading:
      'Seven stands in the middle, with six days behind and six ahead. From here you can see both where you started and what is left. It is a fair place to change your mind.',
    manner: 'Stop halfway and notice how it is going.',
  },
  {
    theme: 'matching word and deed',
    reading:
      'Past the middle now, a bar and three dots. Lay what you said you would do beside what you have been doing, without scolding, and adjust whichever is wrong.',
    manner: 'Say aloud that you will do it, then keep your word.',
  },
  {
    theme: 'patience',
    reading:
      'A bar and four dots, one short of the next bar. Almost-there can be the hardest stretch. Let things take the time they take, and keep them company.',
    manner: 'Go at half your usual speed.',
  },
  {
    theme: 'making it real',
    reading:
      'Two bars, two full hands. Give an idea a form that someone else could see or hold, even a rough one. A rough thing can be improved.',
    manner: 'Leave a trace of it that you can see: a note, a sketch or a photo.',
  },
  {
    theme: 'letting go',
    reading:
      'Two bars and one loose dot. Near the end of any piece of work, some parts turn out not to belong. Setting them down is part of the making.',
    manner: 'Drop one lesser task to make room for it.',
  },
  {
    theme: 'understanding',
    reading:
      'Twelve, with the end in sight. Look back along the last days for the thread that joins them. What would you tell a friend who was just starting out?',
    manner: 'Then write one sentence on what it taught you.',
  },
  {
    theme: 'completing',
    reading:
      'Thirteen is the last tone; tomorrow the count is back at one. Close what can be closed, thank whoever helped, and let the rest wait for a fresh run.',
    manner: 'When it is done, rest for a moment before the next thing.',
  },
];
