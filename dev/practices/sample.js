import { dayOf, instantOf, shiftDay } from '../../src/rules/days';
import { createBook } from './book';
import { CONCERNS } from './words';

// Invented people, with numbers from the range that Ofcom keeps for drama.
const NAMES =
  'Mara Quill,Sam Reid,Łucja Bem,Tobias Hale,Rosa Quílez,Inés Aquilino,Nell Ashgrove,Ivo Pratt,Priya Raghunathan,Jörg Müller,Orla O’Dunlevy,John Smith,Hal Brandt,Uma Reyes,Ada Voss,Kit Lowe,Émile Roux,Zita Moor,Kwame Adjei-Mensah,Noor Haddad,Fintan Marsh,Eva Lind,Mona Beck,Torbjørn Løvhaug,İlkay Işıklı,Đoàn Ngọc Điệp,Caleb Whitlock,Bea Thornley,Yusuf Demirel,Hana Morikawa,Ruth Abara,Owen Pryce,Freya Calder,Marcus Okoye,Leila Farrokh,Dmitri Volkonsky,Sofia Marchetti,Arlo Finch,Greta Sandoval,Theo Lindqvist,Ελένη Ρίζου,欧阳若溪,أنور الكيلاني,Maria del Carmen Fernández-Villaverde y Sotomayor,Wren Halloway,Oya Tan,Ute Weißdorn,Jonquil Ames,Tarquil Byrne,Colm Devery'.split(
    ',',
  );
const TAGS = [
  ['anxiety', 'CBT', 'weekly'],
  ['depression'],
  ['grief'],
  ['anxiety', 'online'],
  ['couples'],
  ['burnout', 'insurance'],
  ['OCD', 'CBT'],
  ['trauma', 'EMDR'],
];
const PARTICULARS = {
  'Mara Quill': {
    dateOfBirth: '1988-03-04',
    phone: '+44 7700 900418',
    email: 'mara@example.com',
    emergencyName: 'Ivo Quill',
    emergencyPhone: '07700 900512',
  },
  'Inés Aquilino': { preferredName: 'Nes' },
  'Oya Tan': { tags: ['tranquilliser taper'], phone: null },
};
const TIMES = ['11:00', '08:30', '09:30', '14:00', '16:00', '17:30'];
const CURRENT = 22;

/** Fifty clients, some in weekly or fortnightly therapy, arranged around today. */
export function samplePractice(device) {
  const book = createBook(device);
  const today = dayOf(device.clock.now());
  const weekdays = [1, 2, 3, 4, 5, 6].filter(
    days => new Date(instantOf(shiftDay(today, days))).getDay() % 6 !== 0,
  );

  NAMES.forEach((fullName, i) => {
    const client = book.addClient({
      fullName,
      dateOfBirth: shiftDay('1956-01-01', (i * 4513) % 17000),
      phone: `07700 900${String(100 + ((i * 137) % 900))}`,
      concern: CONCERNS[i % CONCERNS.length],
      defaultFee: [8000, 8000, 8000, 6500, 9000][i % 5],
      tags: TAGS[i % TAGS.length],
      archived: i >= 46,
      ...PARTICULARS[fullName],
    });
    if (fullName === 'Oya Tan') {
      return;
    }
    // The first six come today; the rest share the other weekdays.
    const place = i % CURRENT;
    const offset = place < 6 ? 0 : weekdays[place % 4];
    const time =
      TIMES[place < 6 ? place : Math.floor((place - 6) / 4) + (place % 2) * 2];
    const [firstWeek, lastWeek] =
      i < CURRENT ? [-12 + (i % 7), 5] : [-50 - (i % 9) * 4, -36 - (i % 9) * 3];
    const days = [];
    for (let week = firstWeek; week <= lastWeek; week++) {
      if (place < 12 || week % 2 === 0) {
        days.push(shiftDay(today, offset + week * 7));
      }
    }
    book.addCourse(client, days, {
      time,
      unpaid: [2, 0, 1, 0, 2][i] ?? 0,
      unmarked: i === 7 || i === 9,
    });
  });
  return book.rows;
}
