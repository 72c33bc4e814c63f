export const GENERAL_TITLES = `
330 | Principles of economics | Mankiw, N. Gregory | Cengage Learning | 2018 | 8th | 9781305585126 | Economics
338.5 | Intermediate microeconomics : a modern approach | Varian, Hal R. | W. W. Norton | 2010 | 8th | 9780393934243 | Microeconomics
339 | Macroeconomics | Dornbusch, Rudiger; Fischer, Stanley; Startz, Richard | McGraw-Hill | 2011 | 11th | 9780073375922 | Macroeconomics
330.015 | Basic econometrics | Gujarati, Damodar N.; Porter, Dawn C. | McGraw-Hill | 2009 | 5th | 9780073375779 | Econometrics
338.9 | Development as freedom | Sen, Amartya | Anchor Books | 2000 | | 0385720270 | Economic development
339.46 | Poor economics : a radical rethinking of the way to fight global poverty | Banerjee, Abhijit V.; Duflo, Esther | PublicAffairs | 2011 | | 9781586487980 | Poverty; Economic development
332.041 | Capital in the twenty-first century | Piketty, Thomas | Belknap Press | 2014 | | 9780674430006 | Income distribution; Economics
658.8 | Marketing management | Kotler, Philip; Keller, Kevin Lane | Pearson | 2016 | 15th | 9780133856460 | Marketing
658.3 | Organizational behavior | Robbins, Stephen P.; Judge, Timothy A. | Pearson | 2017 | 17th | 9780134103983 | Organizational behavior; Management
658.15 | Financial management | Pandey, I. M. | Vikas Publishing House | 2015 | 11th | 9789325982291 | Corporate finance
658.15 | Principles of corporate finance | Brealey, Richard A.; Myers, Stewart C.; Allen, Franklin | McGraw-Hill | 2017 | 12th | 9781259144387 | Corporate finance
657.42 | Cost accounting : a managerial emphasis | Horngren, Charles T.; Datar, Srikant M.; Rajan, Madhav V. | Pearson | 2015 | 15th | 9780133428704 | Cost accounting
658.4 | Competitive strategy : techniques for analyzing industries and competitors | Porter, Michael E. | Free Press | 1998 | | 0684841487 | Management; Competition
658.11 | The lean startup | Ries, Eric | Crown Business | 2011 | | 9780307887894 | Entrepreneurship
001.42 | Research methodology : methods and techniques | Kothari, C. R. | New Age International | 2004 | 2nd | 8122415229 | Research methodology
342.54 | Introduction to the Constitution of India | Basu, Durga Das | LexisNexis | 2015 | 22nd | | Constitutional law; India
320.954 | Indian polity | Laxmikanth, M. | McGraw Hill Education | 2020 | 6th | 9789389538472 | Politics and government; India
305.5 | Annihilation of caste | Ambedkar, B. R. | Navayana | 2014 | Annotated critical | 9788189059637 | Caste; India
320.011 | A theory of justice | Rawls, John | Belknap Press | 1999 | Revised | 0674000781 | Justice; Political philosophy
301 | Sociology | Giddens, Anthony | Polity Press | 2009 | 6th | 9780745643588 | Sociology
153.42 | Thinking, fast and slow | Kahneman, Daniel | Farrar, Straus and Giroux | 2011 | | 9780374275631 | Decision making; Psychology
150.195 | Man's search for meaning | Frankl, Viktor E. | Beacon Press | 2006 | | 9780807014295 | Psychology
158.1 | Atomic habits | Clear, James | Avery | 2018 | | 9780735211292 | Habit; Psychology
181.4 | Indian philosophy | Radhakrishnan, S. | Oxford University Press | 2008 | 2nd | 9780195698411 | Philosophy; India
190 | A history of Western philosophy | Russell, Bertrand | Simon & Schuster | 1972 | | 0671201581 | Philosophy
954 | The discovery of India | Nehru, Jawaharlal | Penguin Books | 2004 | | 9780143031031 | India; History
954.04 | India after Gandhi : the history of the world's largest democracy | Guha, Ramachandra | Ecco | 2007 | | 9780060198817 | India; History
954.03 | India's struggle for independence | Chandra, Bipan | Penguin Books | 1989 | | 0140107819 | India; History
934 | Early India : from the origins to AD 1300 | Thapar, Romila | University of California Press | 2004 | | 0520242254 | India; History
934 | The wonder that was India | Basham, A. L. | Picador | 2004 | | 033043909X | India; Civilization
954 | The argumentative Indian : writings on Indian history, culture and identity | Sen, Amartya | Penguin Books | 2006 | | 9780141012117 | India; Civilization
909 | Sapiens : a brief history of humankind | Harari, Yuval Noah | Harper | 2015 | | 9780062316097 | Civilization; History
303.4 | Guns, germs, and steel : the fates of human societies | Diamond, Jared | W. W. Norton | 1999 | | 0393317552 | Civilization; History
923.254 | An autobiography : the story of my experiments with truth | Gandhi, M. K. | Beacon Press | 1993 | | 0807059099 | Biography; India
926.21 | Wings of fire : an autobiography | Abdul Kalam, A. P. J.; Tiwari, Arun | Universities Press | 1999 | | 8173711461 | Biography; Aerospace engineers
925.1 | The man who knew infinity : a life of the genius Ramanujan | Kanigel, Robert | Washington Square Press | 1992 | | 0671750615 | Biography; Mathematicians
925.3 | Surely you're joking, Mr. Feynman! : adventures of a curious character | Feynman, Richard P. | W. W. Norton | 1997 | | 0393316041 | Biography; Physicists
923.168 | Long walk to freedom | Mandela, Nelson | Back Bay Books | 1995 | | 0316548189 | Biography; South Africa
523.1 | A brief history of time | Hawking, Stephen | Bantam Books | 1998 | | 0553380168 | Cosmology
520 | Cosmos | Sagan, Carl | Ballantine Books | 2013 | | 9780345539434 | Astronomy
576.5 | The selfish gene | Dawkins, Richard | Oxford University Press | 2006 | 30th anniversary | 9780199291151 | Genetics; Evolution
576.5 | The gene : an intimate history | Mukherjee, Siddhartha | Scribner | 2016 | | 9781476733500 | Genetics
363.738 | Silent spring | Carson, Rachel | Houghton Mifflin | 2002 | | 0618249060 | Pesticides; Ecology
598.0954 | The book of Indian birds | Ali, Sálim | Oxford University Press | 2002 | 13th | 0195665236 | Birds; India
745.2 | The design of everyday things | Norman, Donald A. | Basic Books | 2013 | Revised | 9780465050659 | Industrial design
808.042 | The elements of style | Strunk, William; White, E. B. | Longman | 2000 | 4th | 020530902X | English language; Rhetoric
428.2 | English grammar in use | Murphy, Raymond | Cambridge University Press | 2019 | 5th | 9781108457651 | English language; Grammar
428.1 | Word power made easy | Lewis, Norman | Pocket Books | 1991 | | 067174190X | English language; Vocabulary
823 | Malgudi days | Narayan, R. K. | Penguin Books | 2006 | | 9780143039655 | Indian fiction (English); Short stories
823 | The guide | Narayan, R. K. | Penguin Books | 2006 | | 9780143039648 | Indian fiction (English)
823 | The god of small things | Roy, Arundhati | Random House | 1997 | | 0679457313 | Indian fiction (English)
823 | Midnight's children | Rushdie, Salman | Random House | 2006 | | 9780812976533 | Indian fiction (English)
823 | A suitable boy | Seth, Vikram | Harper Perennial | 2005 | | 9780060786526 | Indian fiction (English)
823 | The shadow lines | Ghosh, Amitav | Mariner Books | 2005 | | 9780618329960 | Indian fiction (English)
823 | Train to Pakistan | Singh, Khushwant | Grove Press | 1990 | | 0802132219 | Indian fiction (English)
823 | The white tiger | Adiga, Aravind | Free Press | 2008 | | 9781416562603 | Indian fiction (English)
823 | Untouchable | Anand, Mulk Raj | Penguin Books | 1990 | | 0140183957 | Indian fiction (English); Caste
823 | The room on the roof | Bond, Ruskin | Penguin Books | 1987 | | | Indian fiction (English)
813.54 | Interpreter of maladies | Lahiri, Jhumpa | Houghton Mifflin | 1999 | | 039592720X | Short stories; American fiction
891.441 | Gitanjali : song offerings | Tagore, Rabindranath | Macmillan | 1913 | | | Bengali poetry
823.7 | Pride and prejudice | Austen, Jane | Penguin Books | 2003 | | 9780141439518 | English fiction
823.8 | Jane Eyre | Brontë, Charlotte | Penguin Books | 2006 | | 9780141441146 | English fiction
823.8 | Great expectations | Dickens, Charles | Penguin Books | 2003 | | 9780141439563 | English fiction
823.912 | 1984 | Orwell, George | Signet Classics | 1977 | | 0451524934 | English fiction; Dystopias
823.912 | The hobbit | Tolkien, J. R. R. | Houghton Mifflin Harcourt | 2012 | | 9780547928227 | English fiction; Fantasy fiction
813.54 | To kill a mockingbird | Lee, Harper | Harper Perennial | 2006 | | 9780061120084 | American fiction
813.52 | The old man and the sea | Hemingway, Ernest | Scribner | 1995 | | 0684801221 | American fiction
823.914 | Things fall apart | Achebe, Chinua | Anchor Books | 1994 | | 0385474547 | Nigerian fiction (English)
863.64 | One hundred years of solitude | García Márquez, Gabriel | Harper Perennial | 2006 | | 9780060883287 | Colombian fiction
891.733 | Crime and punishment | Dostoyevsky, Fyodor | Penguin Books | 2003 | | 9780140449136 | Russian fiction
822.33 | Hamlet | Shakespeare, William | Simon & Schuster | 2003 | | 9780743477123 | English drama
891.22 | Abhijñānaśākuntalam | Kālidāsa | Motilal Banarsidass | 1969 | 10th | | Sanskrit drama
891.433 | गोदान | प्रेमचंद | राजकमल प्रकाशन | 2009 | | | Hindi fiction; हिन्दी उपन्यास
891.433 | निर्मला | प्रेमचंद | राजपाल एंड संस | 2012 | | | Hindi fiction; हिन्दी उपन्यास
891.433 | राग दरबारी | शुक्ल, श्रीलाल | राजकमल प्रकाशन | 1968 | | | Hindi fiction; हिन्दी उपन्यास
891.433 | मैला आँचल | रेणु, फणीश्वरनाथ | राजकमल प्रकाशन | 1984 | | | Hindi fiction; हिन्दी उपन्यास
891.433 | तमस | साहनी, भीष्म | राजकमल प्रकाशन | 1973 | | | Hindi fiction; हिन्दी उपन्यास
891.433 | गुनाहों का देवता | भारती, धर्मवीर | भारतीय ज्ञानपीठ | 2009 | | | Hindi fiction; हिन्दी उपन्यास
891.433 | रेत समाधि | श्री, गीतांजलि | राजकमल प्रकाशन | 2018 | | | Hindi fiction; हिन्दी उपन्यास
891.431 | मधुशाला | बच्चन, हरिवंशराय | राजपाल एंड संस | 1997 | | | Hindi poetry; हिन्दी कविता
891.431 | रश्मिरथी | दिनकर, रामधारी सिंह | लोकभारती प्रकाशन | 2009 | | | Hindi poetry; हिन्दी कविता
891.431 | कामायनी | प्रसाद, जयशंकर | लोकभारती प्रकाशन | 2008 | | | Hindi poetry; हिन्दी कविता
891.4309 | हिन्दी साहित्य का इतिहास | शुक्ल, रामचन्द्र | नागरी प्रचारिणी सभा | 1990 | | | Hindi literature; हिन्दी साहित्य
894.8111 | திருக்குறள் | திருவள்ளுவர் | சைவ சித்தாந்த நூற்பதிப்புக் கழகம் | 1996 | | | Tamil poetry; தமிழ் இலக்கியம்
894.8111 | சிலப்பதிகாரம் : மூலமும் அரும்பதவுரையும் அடியார்க்குநல்லாருரையும் | இளங்கோவடிகள் | உ. வே. சாமிநாதையர் நூல் நிலையம் | 2008 | | | Tamil poetry; தமிழ் இலக்கியம்
894.8111 | பாரதியார் கவிதைகள் | சுப்பிரமணிய பாரதி | பூம்புகார் பதிப்பகம் | 2004 | | | Tamil poetry; தமிழ் இலக்கியம்
894.8113 | பொன்னியின் செல்வன் | கல்கி | வானதி பதிப்பகம் | 2010 | | | Tamil fiction; வரலாற்றுப் புதினம்
894.8113 | சிவகாமியின் சபதம் | கல்கி | வானதி பதிப்பகம் | 2011 | | | Tamil fiction; வரலாற்றுப் புதினம்
894.8113 | சில நேரங்களில் சில மனிதர்கள் | ஜெயகாந்தன் | மீனாட்சி புத்தக நிலையம் | 1970 | | | Tamil fiction; தமிழ்ப் புதினம்
894.8113 | ஒரு புளியமரத்தின் கதை | சுந்தர ராமசாமி | காலச்சுவடு பதிப்பகம் | 1996 | | | Tamil fiction; தமிழ்ப் புதினம்
894.8113 | மாதொருபாகன் | பெருமாள்முருகன் | காலச்சுவடு பதிப்பகம் | 2010 | | | Tamil fiction; தமிழ்ப் புதினம்
894.81109 | தமிழ் இலக்கிய வரலாறு | வரதராசன், மு. | சாகித்திய அக்காதெமி | 1972 | | | Tamil literature; தமிழ் இலக்கியம்
894.8143 | Samskara : a rite for a dead man | Ananthamurthy, U. R. | Oxford University Press | 1978 | | | Kannada fiction
823 | Kanthapura | Rao, Raja | New Directions | 1967 | | 0811201686 | Indian fiction (English)
823 | A fine balance | Mistry, Rohinton | Vintage Books | 2001 | | 140003065X | Indian fiction (English)
823.912 | Animal farm | Orwell, George | Signet Classics | 1996 | | 0451526341 | English fiction
823.912 | And then there were none | Christie, Agatha | Harper | 2011 | | 9780062073488 | Detective and mystery stories
823.914 | Harry Potter and the philosopher's stone | Rowling, J. K. | Bloomsbury | 1997 | | 0747532699 | Fantasy fiction
813.52 | The great Gatsby | Fitzgerald, F. Scott | Scribner | 2004 | | 9780743273565 | American fiction
813.54 | Foundation | Asimov, Isaac | Bantam Books | 1991 | | 0553293354 | Science fiction
813.6 | The kite runner | Hosseini, Khaled | Riverhead Books | 2004 | | 1594480001 | American fiction
869.342 | The alchemist | Coelho, Paulo | HarperOne | 2014 | | 9780062315007 | Brazilian fiction
501 | The structure of scientific revolutions | Kuhn, Thomas S. | University of Chicago Press | 1996 | 3rd | 0226458083 | Science; Philosophy
940.5318 | The diary of a young girl | Frank, Anne | Bantam Books | 1993 | | 0553296981 | Biography; History
`;

export const REFERENCE_TITLES = `
423 | Concise Oxford English dictionary | | Oxford University Press | 2011 | 12th | 9780199601080 | English language; Dictionaries
491.433 | The Oxford Hindi-English dictionary | McGregor, R. S. | Oxford University Press | 1993 | | 019864339X | Hindi language; Dictionaries
494.8113 | க்ரியாவின் தற்காலத் தமிழ் அகராதி | | க்ரியா | 2008 | 2nd | | Tamil language; Dictionaries
660 | Perry's chemical engineers' handbook | Green, Don W.; Perry, Robert H. | McGraw-Hill | 2008 | 8th | 9780071422949 | Chemical engineering
540 | CRC handbook of chemistry and physics | | CRC Press | 2016 | 97th | 9781498754286 | Chemistry; Physics
510.21 | Handbook of mathematical functions | Abramowitz, Milton; Stegun, Irene A. | Dover | 1972 | | 0486612724 | Mathematics
808.027 | The Chicago manual of style | | University of Chicago Press | 2017 | 17th | 9780226287058 | Authorship
`;
