// Each chapter is a heading, then paragraphs and tables. A table's rows are cells between bars.
import * as covers from './covers.js';

export const PAPERS = [
  {
    title: 'Alder Street planting plan',
    cover: { lines: ['Alder Street', 'planting plan'], note: 'Prepared for the Okafor family', draw: covers.garden },
    color: '#2f5a43',
    chapters: [
      [
        'The idea',
        'A woodland garden that looks after itself by its third summer. A gravel path winds from the porch to a bench under the old cedar, so the whole plot is never seen at once.',
        'Nearly everything is native to the Willamette Valley. It will need watering for two dry seasons, and after that only in a heatwave.',
        [
          'Area|Light|Mood',
          'Front border|Full sun|Meadow',
          'Rain garden|Part shade|Lush',
          'Cedar corner|Deep shade|Quiet',
        ],
      ],
      [
        'The rain garden',
        'Both downspouts run to a shallow basin by the east fence, which drains within a day of heavy rain. Keep it at least ten feet from the foundation, and line the inlet with river rock.',
        [
          'Plant|Spacing|Count',
          'Slough sedge|18 in|24',
          'Great camas|6 in|60',
          'Oregon iris|12 in|18',
          'Red-twig dogwood|6 ft|3',
          'Douglas spirea|4 ft|4',
        ],
        'The camas flowers in May and then dies back, so the sedge is planted through it to hide the gap.',
      ],
      [
        'The cedar corner',
        'Dry shade is the hardest ground in the garden. Dig by hand between the roots, plant small, and mulch with leaves each autumn.',
        [
          'Plant|Spacing|Count',
          'Sword fern|3 ft|14',
          'Vine maple|10 ft|2',
          'Wild ginger|12 in|30',
          'Evergreen huckleberry|4 ft|5',
        ],
      ],
      [
        'The front border',
        'Sun all afternoon and thin soil suit a meadow. Something is in flower from March to October, and the seed heads stand through winter for the finches.',
        [
          'Plant|Spacing|Count',
          'Flowering currant|6 ft|2',
          'Yarrow|18 in|12',
          'Douglas aster|2 ft|9',
          'Idaho fescue|12 in|36',
        ],
      ],
      [
        'The first year',
        [
          'Month|Task|Hours',
          'March|Plant shrubs|12',
          'April|Lay the path|16',
          'June|Mulch and water|6',
          'October|Plant camas bulbs|4',
        ],
        'Water deeply once a week from June until the rain returns.',
      ],
    ],
  },
  {
    title: 'Kyoto in spring',
    cover: { lines: ['Kyoto', 'in spring'], note: 'Nine days for Maya and Theo', draw: covers.shrine },
    color: '#a8322a',
    chapters: [
      [
        'Gardens',
        'Go at opening time, when the gravel has just been raked. The moss garden at Saiho-ji must be booked two months ahead.',
        [
          'Garden|Known for|Day',
          'Ryoan-ji|Fifteen stones|2',
          'Saiho-ji|Moss|4',
          'Murin-an|Borrowed hills|5',
          'Katsura|Tea houses|7',
        ],
      ],
      [
        'Getting around',
        'The Haruka express takes 75 minutes from the airport. In town, hire bicycles: the river path is flat and runs the length of the city.',
      ],
      [
        'Where we stay',
        'Five nights in a townhouse in Nishijin, then three at an inn in Ohara, with its own hot spring and a garden of maples.',
      ],
    ],
  },
  {
    title: 'Kitchen renovation quote',
    cover: { lines: ['Your new', 'kitchen'], note: 'Sellwood Joinery, quote 2714', draw: covers.kitchen },
    color: '#3d5f55',
    chapters: [
      [
        'The work',
        [
          'Item|Days|Price',
          'Painted maple cabinets|9|$11,400',
          'Soapstone counters|2|$4,250',
          'Plumbing and sink|2|$1,980',
          'Garden window|1|$1,640',
          'Total|14|$19,270',
        ],
      ],
      [
        'Terms',
        'A deposit of one third holds your dates. The balance is due when you are happy with the work, and the cabinets carry a warranty of ten years.',
      ],
    ],
  },
  {
    title: 'Half marathon in twelve weeks',
    cover: { lines: ['13.1 miles', 'in twelve weeks'], note: 'Bridge City Runners', draw: covers.mileage },
    color: '#24489a',
    chapters: [
      [
        'Each week',
        'Run three times, and slowly enough to talk. Every fourth week is an easy one.',
        ['Day|Run|Effort', 'Tuesday|Hills|Hard', 'Thursday|Steady|Easy', 'Sunday|Long|Easy'],
      ],
      ['Race day', 'Eat what you ate before your long runs, and wear nothing new. Start slower than feels right.'],
    ],
  },
  {
    title: 'Juniper’s health record',
    cover: { lines: ['Juniper', 'Health record'], note: 'Hawthorne Veterinary Clinic', draw: covers.paw },
    color: '#7a4a21',
    chapters: [
      [
        'Vaccinations',
        [
          'Vaccine|Given|Lasts',
          'Rabies|September|3 years',
          'Distemper|September|3 years',
          'Leptospirosis|January|1 year',
        ],
      ],
    ],
  },
];
