import fc from 'fast-check';
import { notesSchema, titleSchema } from '../../types/text';
import { momentAt } from '../../utils/plannerDay';
import { notesOf, replanned } from './drafts';
import { makePlan } from './makePlan';

const at = (wallClock) => momentAt(Date.parse(`${wallClock}Z`), 'UTC', 4);
const THURSDAY_MORNING = at('2027-01-07T09:00');

const planOf = (said, now = THURSDAY_MORNING) => makePlan(said, now);
const firstDraft = (said) => planOf(said).drafts[0];

/** "Call mum, 01-08 15:00 · Tidy desk". A draft with no date goes to the basket. */
function drafted(said, now = THURSDAY_MORNING) {
  return planOf(said, now)
    .drafts.map(({ title, date, startTime }) =>
      date ? `${title}, ${date.slice(5)} ${startTime ?? ''}`.trim() : title,
    )
    .join(' · ');
}

const numberedLines = (count) =>
  Array.from({ length: count }, (_, index) => `wrap present ${index + 1}`).join('\n');

describe('splitting', () => {
  test.each([
    ['call mum tomorrow at 3pm. tidy desk', 'Call mum, 01-08 15:00 · Tidy desk'],
    ['meet Sam at 3.30 and then gym on Monday', 'Meet Sam, 01-07 15:30 · Gym, 01-11'],
    ['feed the cat! where is my hat? tidy up', 'Feed the cat · Where is my hat · Tidy up'],
    ['wash up, then hoover; dust', 'Wash up · Hoover · Dust'],
    ['wash up and I need to buy milk oh and stamps', 'Wash up · Buy milk · Stamps'],
    ['- milk\r\n• eggs\r\n1. bread\r\n', 'Milk · Eggs · Bread'],
    ['\uFEFF\t* jam\r2) tea\u2028- [ ] rice\n☐ 3 apples', 'Jam · Tea · Rice · 3 apples'],
    ['1. milk 2. eggs 3. bread', 'Milk · Eggs · Bread'],
    ['meeting at 2. Buy milk', 'Meeting, 01-07 14:00 · Buy milk'],
    ['dentist at 3 p.m. tidy desk', 'Dentist, 01-07 15:00 · Tidy desk'],
    ['dentist at 3 p.m. tomorrow. tidy desk', 'Dentist, 01-08 15:00 · Tidy desk'],
    ['Dentist at 3 p.m. Tomorrow I need to shop.', 'Dentist, 01-07 15:00 · Shop, 01-08'],
    ['Buy milk. At 3 p.m. call mum', 'Buy milk · Call mum, 01-07 15:00'],
    ['buy vitamin D. Call mum', 'Buy vitamin D · Call mum'],
    ['“call mum tomorrow.” tidy desk', 'Call mum, 01-08 · Tidy desk'],
    ['go. gym\n---\n', 'Gym'],
  ])('%j becomes %s', (said, drafts) => {
    expect(drafted(said)).toBe(drafts);
  });

  test.each([
    'Ring Dr. Lee',
    'Email J. K. Rowling',
    "Visit St. Mary's",
    'Buy fruit, e.g. apples',
    'Weigh 2.5 kg of flour',
    'Get No. 5 bus',
    'Buy milk, eggs and bread',
    'Stretch every now and then',
  ])('"%s" is one draft', (said) => {
    expect(drafted(said)).toBe(said);
  });

  test.each(['', ' \n ', '...', 'um, okay'])('%j has no drafts', (said) => {
    expect(planOf(said).drafts).toEqual([]);
  });
});

describe('titles', () => {
  test.each([
    ['um I need to post the parcel', 'Post the parcel'],
    ['Okay so, um, I really need to, uh, email Priya', 'Email Priya'],
    ['Well, remind me to go to the ER', 'Go to the ER'],
    ['don’t forget to feed the cat!!!', 'Feed the cat'],
    ['I need to... call mum', 'Call mum'],
    ['tomorrow I need to call the bank', 'Call the bank, 01-08'],
    ['call mum, tomorrow, at 3pm', 'Call mum, 01-08 15:00'],
    ['call mum (tomorrow)', 'Call mum, 01-08'],
    ['iPhone repair. MOT. école run', 'iPhone repair · MOT · École run'],
    ['so many emails', 'So many emails'],
  ])('"%s" becomes %s', (said, drafts) => {
    expect(drafted(said)).toBe(drafts);
  });
});

describe('times', () => {
  test.each([
    ['dentist at 3', '15:00'],
    ['dentist at three', '15:00'],
    ['dentist at 3 p.m.', '15:00'],
    ['DENTIST AT 15:00', '15:00'],
    ['dentist at 3:00\u202FPM', '15:00'],
    ['3pm dentist', '15:00'],
    ['dentist @ 3', '15:00'],
    ['dentist around 3ish', '15:00'],
    ['dentist at 3 o’clock', '15:00'],
    ['dentist at half past three', '15:30'],
    ['dentist at half three', '15:30'],
    ['dentist at 5 past 3', '15:05'],
    ['dentist at quarter to five', '16:45'],
    ['dentist at ten thirty pm', '22:30'],
    ['dentist at noon', '12:00'],
    ['dentist at 12', '12:00'],
    ['dentist at 6', '18:00'],
    ['dentist at 9', '09:00'],
    ['dentist at 11', '11:00'],
    ['dentist at 10 in the evening', '22:00'],
    ['dentist tonight at 10', '22:00'],
  ])('"%s" is today at %s', (said, time) => {
    expect(drafted(said)).toBe(`Dentist, 01-07 ${time}`);
  });

  test('a morning hour that has passed today is in the evening', () => {
    expect(drafted('gym at 7')).toBe('Gym, 01-07 19:00');
  });

  test.each([
    ['gym tomorrow at 7', 'Gym, 01-08 07:00'],
    ['dinner with Jo tomorrow at 7', 'Dinner with Jo, 01-08 19:00'],
    ['run tomorrow morning at 6', 'Run, 01-08 06:00'],
    ['wake up at 6 tomorrow', 'Wake up, 01-08 06:00'],
    ['flight tomorrow at 06:30', 'Flight, 01-08 06:30'],
    ['plan my morning at 3', 'Plan my morning, 01-07 15:00'],
    ['bins at midnight', 'Bins, 01-08 00:00'],
    ['taxi at 1am', 'Taxi, 01-08 01:00'],
    ['taxi Friday night at 1', 'Taxi, 01-09 01:00'],
    ['pick up Tom at 3:15 from school', 'Pick up Tom from school, 01-07 15:15'],
    ['workshop 2-4pm tomorrow', 'Workshop 2-4pm, 01-08 14:00'],
    ['finish report by 5pm today', 'Finish report by 5pm, 01-07'],
    ['put on sun cream at 3pm', 'Put on sun cream, 01-07 15:00'],
    ['morning run tomorrow at 6', 'Morning run, 01-08 06:00'],
    ['meet Sam at 3 outside the cafe', 'Meet Sam outside the cafe, 01-07 15:00'],
    ['return the shoes I bought on Saturday', 'Return the shoes I bought on Saturday'],
    ['Vet tomorrow at 3. Then gym at 5', 'Vet, 01-08 15:00 · Gym, 01-08 17:00'],
    ['evening walk at 10', 'Evening walk, 01-07 22:00'],
    ['Sam said to call on Friday at 3pm', 'Sam said to call, 01-08 15:00'],
    ['call April at 3pm', 'Call April, 01-07 15:00'],
    ['meet on the 3rd floor at 3', 'Meet on the 3rd floor, 01-07 15:00'],
  ])('"%s" becomes %s', (said, drafts) => {
    expect(drafted(said)).toBe(drafts);
  });
});

test.each([
  ['2027-01-07T22:00', 'call the bank at 9 in the morning'],
  ['2027-01-08T00:30', 'call the bank this morning at 9'],
])('said at %s, "%s" is for the morning to come', (now, said) => {
  expect(drafted(said, at(now))).toBe('Call the bank, 01-08 09:00');
});

describe('days', () => {
  test.each([
    ['gym today', '01-07'],
    ['gym this evening', '01-07'],
    ['gym on Thursday', '01-07'],
    ['gym tommorow', '01-08'],
    ['gym by Friday', '01-08'],
    ['gym Friday afternoon', '01-08'],
    ['Fri: gym', '01-08'],
    ['gym on sat', '01-09'],
    ['gym the day after tomorrow', '01-09'],
    ['gym Wednesday', '01-13'],
    ['gym next Friday', '01-15'],
    ['gym Friday the 15th', '01-15'],
    ['gym Jan 15th', '01-15'],
    ['gym 2027-01-15', '01-15'],
    ['gym on the 1st', '02-01'],
    ['gym on the 15th of March', '03-15'],
  ])('"%s" is on %s', (said, date) => {
    expect(drafted(said)).toBe(`Gym, ${date}`);
  });

  test('tomorrow, said on Tuesday at 01:00, is Tuesday', () => {
    expect(drafted('call mum tomorrow', at('2027-01-12T01:00'))).toBe('Call mum, 01-12');
  });

  test('a time alone, said after midnight, takes the calendar date', () => {
    expect(drafted('gym at 9', at('2027-01-12T01:00'))).toBe('Gym, 01-12 09:00');
  });

  test.each([
    ["prepare Monday's slides tomorrow at 3", "Prepare Monday's slides, 01-08 15:00"],
    ['call today to book for Friday at 7', 'Call to book for Friday at 7, 01-07'],
    ['swim on Monday bring goggles', 'Swim bring goggles, 01-11'],
    ['call mum at 3 and swim on Monday', 'Call mum at 3 and swim, 01-11'],
  ])('"%s" takes only the words that plan it', (said, drafts) => {
    expect(drafted(said)).toBe(drafts);
  });
});

describe('words that leave a doubt', () => {
  test.each([
    'Move monitor',
    'Buy sun cream',
    'Look at 3 flats',
    'Take a second to breathe',
    'I sat down',
    'I may go swimming',
    'Do it now',
    'Buy Sunday roast',
    'Work on Sunday school songs',
    'Wait for Black Friday',
    'Watch Tomorrow Never Dies',
    'Cancel monday.com',
    'Pack bag for tomorrow',
    'Buy a present before Saturday',
    'Book a table for Friday at 7',
    'Gym every Monday at 7',
    'Gym Mondays at 7',
    'Gym Monday or Wednesday',
    'Gym Monday to Friday',
    'Clean the garage this weekend',
    'Dentist next week at 3',
    'Next week call Sam on Friday',
    'Dentist a week on Friday',
    'Dentist Friday in two weeks',
    'Dentist in March at 3pm',
    'Dentist Monday the 15th at 3',
    'Dentist on 31 February at 3',
    'Dentist 3/4 at 3pm',
    'File receipt 3 January',
    'Learn Spanish in 30 days',
    'Viewing at 3 Baker Street',
    'Meet at one of the cafes',
    'Keep the heating at 19',
    'Read John 3:16',
    'Pay £3.50 to Sam',
    'Read pages 10 to 12',
    'Cancel the 3pm meeting',
    'Move the meeting to 4pm',
    'Pills at 8am and 8pm',
    'Call at 3 or 4pm',
    'Call at 3pm EST',
    'Tea at 25:00',
    'Tomorrow',
  ])('"%s" goes to the basket whole', (said) => {
    expect(drafted(said)).toBe(said);
  });
});

describe('neighbouring pieces', () => {
  test('a morning planned the evening before stays together', () => {
    expect(drafted('wake up at 7 and then gym at 9', at('2027-01-07T20:00'))).toBe(
      'Wake up, 01-08 07:00 · Gym, 01-08 09:00',
    );
  });

  test('a time after "and then" is on the same day', () => {
    expect(drafted('vet tomorrow at 3 and then gym at 5 and then tidy')).toBe(
      'Vet, 01-08 15:00 · Gym, 01-08 17:00 · Tidy',
    );
  });

  test('a day on its own line heads the list below it, up to a blank line', () => {
    expect(drafted('Monday\n- vet at 3\nTuesday\n- gym\n\nbuy milk')).toBe(
      'Vet, 01-11 15:00 · Gym, 01-12 · Buy milk',
    );
  });

  test('a heading that names no clear day dates nothing below it', () => {
    expect(drafted('Tomorrow:\ngym\nNext week:\nvet at 3\nswim Friday')).toBe(
      'Gym, 01-08 · Next week · Vet at 3 · Swim Friday',
    );
  });

  test.each(['Call mum.\nTomorrow at 3.', 'Tomorrow at 3.\nCall mum.'])(
    'a pause does not part %j',
    (said) => {
      expect(drafted(said)).toBe('Call mum, 01-08 15:00');
    },
  );

  test('a day between two tasks is given to neither', () => {
    expect(drafted('Buy milk.\nTomorrow.\nCall mum.')).toBe('Buy milk · Tomorrow · Call mum');
  });
});

describe('long rambles', () => {
  const longPiece = `Write to the council about ${'the broken street lamp '.repeat(6)}outside`;

  test('a title over 120 characters is cut at a word', () => {
    expect(firstDraft(longPiece).title).toBe(longPiece.slice(0, 118));
  });

  test('a piece that was cut is whole in the notes', () => {
    expect(notesOf(firstDraft(longPiece))).toBe(longPiece);
  });

  test('a piece too long for one note runs on into the next draft', () => {
    const said = 'sort the loft '.repeat(1400).trim();
    expect(planOf(said).drafts.map(notesOf).join(' ')).toBe(said);
  });

  test('25 pieces make 20 drafts', () => {
    expect(planOf(numberedLines(25)).drafts).toHaveLength(20);
  });

  test('the pieces after the twentieth are left as they were said', () => {
    expect(planOf(`${numberedLines(20)}\ncall mum at 3. um, tidy desk`).rest).toEqual({
      transcript: 'call mum at 3. um, tidy desk',
      count: 2,
    });
  });

  test('the pieces that are left keep their heading', () => {
    expect(planOf(`Monday:\n${numberedLines(21)}`).rest.transcript).toBe(
      'Monday:\nwrap present 21',
    );
  });
});

describe('changing a draft', () => {
  const NO_PLAN = { date: null, startTime: null };
  const draft = firstDraft('call mum tomorrow at 3pm about the trip');

  test('removing the time returns its words to their place', () => {
    expect(replanned(draft, { date: draft.date, startTime: null }).title).toBe(
      'Call mum at 3pm about the trip',
    );
  });

  test('removing the date returns all the words', () => {
    expect(replanned(draft, NO_PLAN).title).toBe('Call mum tomorrow at 3pm about the trip');
  });

  test('choosing another date leaves the title alone', () => {
    expect(replanned(draft, { date: '2027-01-20', startTime: '15:00' }).title).toBe(draft.title);
  });

  test('words return to the end of a rewritten title', () => {
    expect(replanned({ ...draft, title: 'Ring home' }, NO_PLAN).title).toBe(
      'Ring home tomorrow at 3pm',
    );
  });
});

test('whatever is said, every draft can be saved and none is in the past', () => {
  const vocabulary = `call mum at on the next last 3 12 31st 3pm 0:00 9.5 half past to tomorrow
    tonight Friday sun May week and then um . , : - ( ) 🧺 İ`.split(/ +/);
  const word = fc.oneof(fc.constantFrom(...vocabulary), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.array(word, { maxLength: 30, size: 'max' }), (words) => {
      for (const draft of planOf(words.join(' ')).drafts) {
        expect(titleSchema.safeParse(draft.title).success).toBe(true);
        expect(notesSchema.safeParse(notesOf(draft)).success).toBe(true);
        expect(draft.startTime ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
        expect((draft.date ?? '9999') >= THURSDAY_MORNING.today).toBe(true);
      }
    }),
  );
});
