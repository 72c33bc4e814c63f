export const SCIENCE_AND_ENGINEERING_TITLES = `
621.3192 | Network analysis | Van Valkenburg, M. E. | Prentice Hall | 1974 | 3rd | 0136110959 | Electric networks
621.3192 | Network analysis and synthesis | Kuo, Franklin F. | Wiley | 1966 | 2nd | 0471511188 | Electric networks
621.3192 | Networks and systems | Roy Choudhury, D. | New Age International | 1988 | | | Electric networks
621.3192 | Engineering circuit analysis | Hayt, William H.; Kemmerly, Jack E.; Durbin, Steven M. | McGraw-Hill | 2012 | 8th | 9780073529578 | Electric circuits; Electric network analysis
621.3192 | Fundamentals of electric circuits | Alexander, Charles K.; Sadiku, Matthew N. O. | McGraw-Hill | 2013 | 5th | 9780073380575 | Electric circuits
621.3192 | Schaum's outline of electric circuits | Nahvi, Mahmood; Edminister, Joseph A. | McGraw-Hill | 2014 | 6th | 9780071830454 | Electric circuits
621.3815 | Microelectronic circuits | Sedra, Adel S.; Smith, Kenneth C. | Oxford University Press | 2015 | 7th | 9780199339136 | Electronic circuits
621.3815 | Electronic devices and circuit theory | Boylestad, Robert L.; Nashelsky, Louis | Pearson | 2013 | 11th | 9780132622264 | Electronic circuits
621.381 | The art of electronics | Horowitz, Paul; Hill, Winfield | Cambridge University Press | 2015 | 3rd | 9780521809269 | Electronics
621.3815 | Op-amps and linear integrated circuits | Gayakwad, Ramakant A. | Prentice Hall | 2000 | 4th | 0132808684 | Integrated circuits
621.395 | Digital design | Mano, M. Morris; Ciletti, Michael D. | Pearson | 2013 | 5th | 9780132774208 | Logic design; Digital electronics
621.395 | CMOS VLSI design : a circuits and systems perspective | Weste, Neil H. E.; Harris, David Money | Addison-Wesley | 2011 | 4th | 9780321547743 | Integrated circuits
004.165 | Microprocessor architecture, programming, and applications with the 8085 | Gaonkar, Ramesh S. | Prentice Hall | 2002 | 5th | 0130195707 | Microprocessors
004.165 | The 8051 microcontroller and embedded systems | Mazidi, Muhammad Ali | Pearson | 2006 | 2nd | 9780131194021 | Microcontrollers
621.3822 | Signals and systems | Oppenheim, Alan V.; Willsky, Alan S. | Prentice Hall | 1997 | 2nd | 0138147574 | Signal processing; System analysis
621.3822 | Digital signal processing : principles, algorithms, and applications | Proakis, John G.; Manolakis, Dimitris G. | Pearson | 2007 | 4th | 9780131873742 | Signal processing
621.382 | Communication systems | Haykin, Simon | Wiley | 2001 | 4th | 0471178691 | Telecommunication
621.384 | Wireless communications : principles and practice | Rappaport, Theodore S. | Prentice Hall | 2002 | 2nd | 0130422320 | Wireless communication systems
621.3824 | Antenna theory : analysis and design | Balanis, Constantine A. | Wiley | 2016 | 4th | 9781118642061 | Antennas (Electronics)
621.3813 | Microwave engineering | Pozar, David M. | Wiley | 2012 | 4th | 9780470631553 | Microwaves
629.8 | Modern control engineering | Ogata, Katsuhiko | Prentice Hall | 2010 | 5th | 9780136156734 | Automatic control
629.8 | Control systems engineering | Nagrath, I. J.; Gopal, M. | New Age International | 2007 | 5th | | Automatic control
621.31 | Electric machinery fundamentals | Chapman, Stephen J. | McGraw-Hill | 2012 | 5th | 9780073529547 | Electric machinery
621.31 | Electrical machinery | Bimbhra, P. S. | Khanna Publishers | 2011 | 7th | | Electric machinery
621.317 | Power electronics : circuits, devices, and applications | Rashid, Muhammad H. | Pearson | 2004 | 3rd | 0131011405 | Power electronics
621.319 | Power system analysis | Grainger, John J.; Stevenson, William D. | McGraw-Hill | 1994 | | 0070612935 | Electric power systems
621.4021 | Thermodynamics : an engineering approach | Çengel, Yunus A.; Boles, Michael A. | McGraw-Hill | 2015 | 8th | 9780073398174 | Thermodynamics
621.4021 | Engineering thermodynamics | Nag, P. K. | McGraw Hill Education | 2017 | 6th | 9789352606429 | Thermodynamics
621.4022 | Fundamentals of heat and mass transfer | Incropera, Frank P.; DeWitt, David P. | Wiley | 2007 | 6th | 9780471457282 | Heat transmission; Mass transfer
621.43 | Internal combustion engine fundamentals | Heywood, John B. | McGraw-Hill | 1988 | | 007028637X | Internal combustion engines
621.56 | Refrigeration and air conditioning | Arora, C. P. | Tata McGraw-Hill | 2009 | 3rd | | Refrigeration; Air conditioning
620.106 | Fluid mechanics | White, Frank M. | McGraw-Hill | 2011 | 7th | 9780073529349 | Fluid mechanics
620.106 | A textbook of fluid mechanics and hydraulic machines | Bansal, R. K. | Laxmi Publications | 2010 | 9th | 9788131808153 | Fluid mechanics; Hydraulic machinery
620.1 | Engineering mechanics : statics | Hibbeler, R. C. | Pearson | 2016 | 14th | 9780133918922 | Statics; Applied mechanics
620.112 | Mechanics of materials | Beer, Ferdinand P.; Johnston, E. Russell | McGraw-Hill | 2012 | 6th | 9780073380285 | Strength of materials
620.11 | Materials science and engineering : an introduction | Callister, William D.; Rethwisch, David G. | Wiley | 2014 | 9th | 9781118324578 | Materials science
621.815 | Shigley's mechanical engineering design | Budynas, Richard G.; Nisbett, J. Keith | McGraw-Hill | 2015 | 10th | 9780073398204 | Machine design
621.815 | Design of machine elements | Bhandari, V. B. | Tata McGraw-Hill | 2010 | 3rd | 9780070681798 | Machine design
621.811 | Theory of machines | Rattan, S. S. | McGraw Hill Education | 2014 | 4th | | Kinematics of machinery
620.3 | Mechanical vibrations | Rao, Singiresu S. | Prentice Hall | 2011 | 5th | 9780132128193 | Vibration
670 | Manufacturing engineering and technology | Kalpakjian, Serope; Schmid, Steven R. | Pearson | 2014 | 7th | 9780133128741 | Manufacturing processes
604.2 | Engineering drawing : plane and solid geometry | Bhatt, N. D. | Charotar Publishing House | 2014 | 53rd | 9789380358963 | Mechanical drawing
624.171 | Structural analysis | Hibbeler, R. C. | Prentice Hall | 2012 | 8th | 9780132570534 | Structural analysis (Engineering)
624.1834 | Reinforced concrete design | Pillai, S. Unnikrishna; Menon, Devdas | Tata McGraw-Hill | 2009 | 3rd | | Reinforced concrete
620.136 | Concrete technology : theory and practice | Shetty, M. S. | S. Chand | 2005 | | | Concrete
624.151 | Principles of geotechnical engineering | Das, Braja M. | Cengage Learning | 2010 | 7th | 9780495411307 | Soil mechanics
526.9 | Surveying | Punmia, B. C. | Laxmi Publications | 2005 | 16th | | Surveying
625.7 | Highway engineering | Khanna, S. K.; Justo, C. E. G. | Nem Chand & Bros | 2011 | 9th | | Highway engineering
660.28 | Unit operations of chemical engineering | McCabe, Warren L.; Smith, Julian C.; Harriott, Peter | McGraw-Hill | 2005 | 7th | 0072848235 | Chemical engineering
660.28 | Chemical reaction engineering | Levenspiel, Octave | Wiley | 1999 | 3rd | 047125424X | Chemical engineering
510 | Advanced engineering mathematics | Kreyszig, Erwin | Wiley | 2011 | 10th | 9780470458365 | Engineering mathematics
515 | Calculus : early transcendentals | Stewart, James | Cengage Learning | 2016 | 8th | 9781285741550 | Calculus
515 | Schaum's outline of calculus | Ayres, Frank; Mendelson, Elliott | McGraw-Hill | 2013 | 6th | 9780071795531 | Calculus
515 | Principles of mathematical analysis | Rudin, Walter | McGraw-Hill | 1976 | 3rd | 007054235X | Mathematical analysis
515.9 | Complex variables and applications | Brown, James Ward; Churchill, Ruel V. | McGraw-Hill | 2014 | 9th | 9780073383170 | Functions of complex variables
515.35 | Differential equations with applications and historical notes | Simmons, George F. | McGraw-Hill | 1991 | 2nd | 0070575401 | Differential equations
512.5 | Introduction to linear algebra | Strang, Gilbert | Wellesley-Cambridge Press | 2016 | 5th | 9780980232776 | Linear algebra
512.5 | Linear algebra done right | Axler, Sheldon | Springer | 2015 | 3rd | 9783319110790 | Linear algebra
512.5 | Schaum's outline of linear algebra | Lipschutz, Seymour; Lipson, Marc | McGraw-Hill | 2013 | 5th | 9780071794565 | Linear algebra
512 | Topics in algebra | Herstein, I. N. | Wiley | 1975 | 2nd | 0471010901 | Algebra
514 | Topology | Munkres, James R. | Prentice Hall | 2000 | 2nd | 0131816292 | Topology
511 | Discrete mathematics and its applications | Rosen, Kenneth H. | McGraw-Hill | 2012 | 7th | 9780073383095 | Discrete mathematics
511.5 | Graph theory with applications to engineering and computer science | Deo, Narsingh | Prentice Hall | 1974 | | 0133634736 | Graph theory
519.2 | A first course in probability | Ross, Sheldon M. | Pearson | 2014 | 9th | 9780321794772 | Probabilities
519.5 | Fundamentals of mathematical statistics | Gupta, S. C.; Kapoor, V. K. | Sultan Chand & Sons | 2002 | 11th | | Mathematical statistics
518 | Numerical methods for engineers | Chapra, Steven C.; Canale, Raymond P. | McGraw-Hill | 2015 | 7th | 9780073397924 | Numerical analysis
658.4034 | Operations research : an introduction | Taha, Hamdy A. | Pearson | 2017 | 10th | 9780134444017 | Operations research
510.7 | How to solve it : a new aspect of mathematical method | Pólya, George | Princeton University Press | 2004 | | 9780691119663 | Problem solving; Mathematics
530 | Fundamentals of physics | Halliday, David; Resnick, Robert; Walker, Jearl | Wiley | 2014 | 10th | 9781118230718 | Physics
530 | Concepts of physics | Verma, H. C. | Bharati Bhawan | 1992 | | 8177091875 | Physics
530 | The Feynman lectures on physics | Feynman, Richard P.; Leighton, Robert B.; Sands, Matthew | Basic Books | 2011 | New millennium | 9780465023820 | Physics
539 | Concepts of modern physics | Beiser, Arthur | McGraw-Hill | 2003 | 6th | 0072448482 | Physics
537.6 | Introduction to electrodynamics | Griffiths, David J. | Pearson | 2013 | 4th | 9780321856562 | Electrodynamics
530.12 | Introduction to quantum mechanics | Griffiths, David J.; Schroeter, Darrell F. | Cambridge University Press | 2018 | 3rd | 9781107189638 | Quantum theory
531 | Classical mechanics | Goldstein, Herbert; Poole, Charles P.; Safko, John L. | Addison-Wesley | 2002 | 3rd | 0201657023 | Mechanics
530.41 | Introduction to solid state physics | Kittel, Charles | Wiley | 2005 | 8th | 047141526X | Solid state physics
535 | Optics | Ghatak, Ajoy | McGraw Hill Education | 2017 | 6th | | Optics
547 | Organic chemistry | Morrison, Robert Thornton; Boyd, Robert Neilson | Prentice Hall | 1992 | 6th | 0136436692 | Organic chemistry
547 | Organic chemistry | Clayden, Jonathan; Greeves, Nick; Warren, Stuart | Oxford University Press | 2012 | 2nd | 9780199270293 | Organic chemistry
541 | Atkins' physical chemistry | Atkins, Peter; De Paula, Julio | Oxford University Press | 2014 | 10th | 9780199697403 | Physical chemistry
546 | Concise inorganic chemistry | Lee, J. D. | Blackwell Science | 1999 | 5th | 0632052937 | Inorganic chemistry
540 | Engineering chemistry | Jain, P. C.; Jain, Monika | Dhanpat Rai | 2015 | 16th | | Technical chemistry
570 | Campbell biology | Urry, Lisa A.; Cain, Michael L. | Pearson | 2017 | 11th | 9780134093413 | Biology
571.6 | Molecular biology of the cell | Alberts, Bruce | Garland Science | 2015 | 6th | 9780815344322 | Cytology; Molecular biology
572 | Lehninger principles of biochemistry | Nelson, David L.; Cox, Michael M. | W. H. Freeman | 2017 | 7th | 9781464126116 | Biochemistry
579 | Microbiology | Pelczar, Michael J.; Chan, E. C. S.; Krieg, Noel R. | McGraw-Hill | 1986 | 5th | | Microbiology
577 | Fundamentals of ecology | Odum, Eugene P.; Barrett, Gary W. | Brooks/Cole | 2005 | 5th | 0534420664 | Ecology
363.7 | Textbook of environmental studies for undergraduate courses | Bharucha, Erach | Universities Press | 2005 | | 8173715408 | Environmental sciences
510 | Concrete mathematics : a foundation for computer science | Graham, Ronald L.; Knuth, Donald E.; Patashnik, Oren | Addison-Wesley | 1994 | 2nd | 0201558025 | Discrete mathematics
519.6 | Convex optimization | Boyd, Stephen; Vandenberghe, Lieven | Cambridge University Press | 2004 | | 9780521833783 | Mathematical optimization
003.54 | Elements of information theory | Cover, Thomas M.; Thomas, Joy A. | Wiley | 2006 | 2nd | 9780471241959 | Information theory
512.02 | Abstract algebra | Dummit, David S.; Foote, Richard M. | Wiley | 2004 | 3rd | 0471433349 | Algebra
530.15 | Mathematical methods for physicists | Arfken, George B.; Weber, Hans J. | Academic Press | 2013 | 7th | 9780123846549 | Mathematical physics
537.6 | Classical electrodynamics | Jackson, John David | Wiley | 1999 | 3rd | 047130932X | Electrodynamics
530.076 | Problems in general physics | Irodov, I. E. | Mir Publishers | 1981 | | | Physics
621.38152 | Solid state electronic devices | Streetman, Ben G.; Banerjee, Sanjay | Pearson | 2006 | 6th | 013149726X | Semiconductors
629.892 | Introduction to robotics : mechanics and control | Craig, John J. | Pearson | 2005 | 3rd | 0201543613 | Robotics
629.1323 | Fundamentals of aerodynamics | Anderson, John D. | McGraw-Hill | 2011 | 5th | 9780073398105 | Aerodynamics
660.284 | Transport phenomena | Bird, R. Byron; Stewart, Warren E.; Lightfoot, Edwin N. | Wiley | 2002 | 2nd | 0471410772 | Chemical engineering
`;
