// dev/README.md and ../scenarios.ts name the barcodes of the first 16 titles: keep their order.
export const COMPUTING_TITLES = `
004.6 | Computer networks | Tanenbaum, Andrew S.; Wetherall, David | Pearson | 2011 | 5th | 9780132126953 | Computer networks
005.1 | Introduction to algorithms | Cormen, Thomas H.; Leiserson, Charles E.; Rivest, Ronald L.; Stein, Clifford | MIT Press | 2009 | 3rd | 9780262033848 | Computer algorithms; Computer programming
005.133 | The C programming language | Kernighan, Brian W.; Ritchie, Dennis M. | Prentice Hall | 1988 | 2nd | 0131103628 | C (Computer program language)
510 | Higher engineering mathematics | Grewal, B. S. | Khanna Publishers | 2017 | 44th | 9788193328491 | Engineering mathematics
005.43 | Operating system concepts | Silberschatz, Abraham; Galvin, Peter B.; Gagne, Greg | Wiley | 2013 | 9th | 9781118063330 | Operating systems (Computers)
005.74 | Database system concepts | Silberschatz, Abraham; Korth, Henry F.; Sudarshan, S. | McGraw-Hill | 2011 | 6th | 9780073523323 | Database management
006.3 | Artificial intelligence : a modern approach | Russell, Stuart J.; Norvig, Peter | Prentice Hall | 2010 | 3rd | 9780136042594 | Artificial intelligence
006.31 | Deep learning | Goodfellow, Ian; Bengio, Yoshua; Courville, Aaron | MIT Press | 2016 | | 9780262035613 | Machine learning; Neural networks (Computer science)
005.453 | Compilers : principles, techniques, and tools | Aho, Alfred V.; Lam, Monica S.; Sethi, Ravi; Ullman, Jeffrey D. | Addison-Wesley | 2007 | 2nd | 9780321486813 | Compilers (Computer programs)
005.1 | Clean code : a handbook of agile software craftsmanship | Martin, Robert C. | Prentice Hall | 2009 | | 9780132350884 | Agile software development
005.1 | The pragmatic programmer : from journeyman to master | Hunt, Andrew; Thomas, David | Addison-Wesley | 2000 | | 020161622X | Computer programming
005.133 | The C++ programming language | Stroustrup, Bjarne | Addison-Wesley | 2013 | 4th | 9780321563842 | C++ (Computer program language)
005.133 | C# in depth | Skeet, Jon | Manning | 2019 | 4th | 9781617294532 | C# (Computer program language)
005.133 | Effective Java | Bloch, Joshua | Addison-Wesley | 2018 | 3rd | 9780134685991 | Java (Computer program language)
005.12 | Design patterns : elements of reusable object-oriented software | Gamma, Erich; Helm, Richard; Johnson, Ralph; Vlissides, John | Addison-Wesley | 1995 | | 0201633612 | Object-oriented programming; Software patterns
004.6 | Computer networking : a top-down approach | Kurose, James F.; Ross, Keith W. | Pearson | 2017 | 7th | 9780133594140 | Computer networks; Internet
004.6 | Data communications and networking | Forouzan, Behrouz A. | McGraw-Hill | 2013 | 5th | 9780073376226 | Computer networks; Data transmission systems
004.6 | Computer networks : a systems approach | Peterson, Larry L.; Davie, Bruce S. | Morgan Kaufmann | 2012 | 5th | 9780123850591 | Computer networks
004.6 | Computer networks and internets | Comer, Douglas E. | Pearson | 2015 | 6th | 9780133587937 | Computer networks; Internet
004.6 | Data and computer communications | Stallings, William | Pearson | 2014 | 10th | 9780133506488 | Computer networks; Data transmission systems
004.6 | Data networks | Bertsekas, Dimitri P.; Gallager, Robert G. | Prentice Hall | 1992 | 2nd | 0132009161 | Data transmission systems
004.6 | Network warrior | Donahue, Gary A. | O'Reilly | 2011 | 2nd | 9781449387860 | Computer networks
004.6 | Network algorithmics : an interdisciplinary approach to designing fast networked devices | Varghese, George | Morgan Kaufmann | 2005 | | 9780120884773 | Computer network protocols
004.6 | Top-down network design | Oppenheimer, Priscilla | Cisco Press | 2011 | 3rd | 9781587202834 | Computer networks
004.6 | Network management : principles and practice | Subramanian, Mani | Addison-Wesley | 2000 | | 0201357429 | Computer networks
004.6 | Network routing : algorithms, protocols, and architectures | Medhi, Deepankar; Ramasamy, Karthikeyan | Morgan Kaufmann | 2007 | | 9780120885886 | Computer networks
004.62 | TCP/IP illustrated : the protocols | Stevens, W. Richard | Addison-Wesley | 1994 | | 0201633469 | TCP/IP (Computer network protocol)
004.62 | Internetworking with TCP/IP | Comer, Douglas E. | Pearson | 2014 | 6th | 9780136085300 | TCP/IP (Computer network protocol)
005.71 | UNIX network programming : the sockets networking API | Stevens, W. Richard; Fenner, Bill; Rudoff, Andrew M. | Addison-Wesley | 2004 | 3rd | 0131411551 | UNIX (Operating system); Computer networks
005.71 | Java network programming | Harold, Elliotte Rusty | O'Reilly | 2013 | 4th | 9781449357672 | Java (Computer program language); Computer networks
005.71 | Foundations of Python network programming | Rhodes, Brandon; Goerzen, John | Apress | 2014 | 3rd | 9781430258544 | Python (Computer program language); Computer networks
005.8 | Cryptography and network security : principles and practice | Stallings, William | Pearson | 2017 | 7th | 9780134444284 | Cryptography; Computer security
005.8 | Cryptography and network security | Kahate, Atul | McGraw Hill Education | 2013 | 3rd | 9781259029882 | Cryptography; Computer security
005.8 | Network security essentials : applications and standards | Stallings, William | Pearson | 2017 | 6th | 9780134527338 | Computer security; Computer networks
005.8 | Network security : private communication in a public world | Kaufman, Charlie; Perlman, Radia; Speciner, Mike | Prentice Hall | 2002 | 2nd | 0130460192 | Computer security
005.8 | The practice of network security monitoring | Bejtlich, Richard | No Starch Press | 2013 | | 9781593275099 | Computer security
006.32 | Neural network design | Hagan, Martin T.; Demuth, Howard B.; Beale, Mark H. | PWS Publishing | 1996 | | 0534943322 | Neural networks (Computer science)
006.32 | Neural networks and learning machines | Haykin, Simon | Prentice Hall | 2009 | 3rd | 9780131471399 | Neural networks (Computer science)
003.72 | Network science | Barabási, Albert-László | Cambridge University Press | 2016 | | 9781107076266 | System analysis; Graph theory
003.72 | Networks : an introduction | Newman, Mark | Oxford University Press | 2010 | | 9780199206650 | System analysis; Graph theory
519.7 | Network flows : theory, algorithms, and applications | Ahuja, Ravindra K.; Magnanti, Thomas L.; Orlin, James B. | Prentice Hall | 1993 | | 013617549X | Mathematical optimization
005.43 | Modern operating systems | Tanenbaum, Andrew S.; Bos, Herbert | Pearson | 2015 | 4th | 9780133591620 | Operating systems (Computers)
005.43 | The design of the UNIX operating system | Bach, Maurice J. | Prentice Hall | 1986 | | 0132017997 | UNIX (Operating system)
005.43 | The Linux programming interface | Kerrisk, Michael | No Starch Press | 2010 | | 9781593272203 | Linux; Operating systems (Computers)
004.22 | Computer architecture : a quantitative approach | Hennessy, John L.; Patterson, David A. | Morgan Kaufmann | 2012 | 5th | 9780123838728 | Computer architecture
004.22 | Computer organization and design : the hardware/software interface | Patterson, David A.; Hennessy, John L. | Morgan Kaufmann | 2014 | 5th | 9780124077263 | Computer architecture
004.22 | Computer system architecture | Mano, M. Morris | Prentice Hall | 1993 | 3rd | 0131755633 | Computer architecture
004 | Computer systems : a programmer's perspective | Bryant, Randal E.; O'Hallaron, David R. | Pearson | 2016 | 3rd | 9780134092669 | Computer systems
004.36 | Distributed systems : concepts and design | Coulouris, George; Dollimore, Jean; Kindberg, Tim | Addison-Wesley | 2012 | 5th | 9780132143011 | Distributed computing
005.74 | Fundamentals of database systems | Elmasri, Ramez; Navathe, Shamkant B. | Pearson | 2016 | 7th | 9780133970777 | Database management
005.74 | Database management systems | Ramakrishnan, Raghu; Gehrke, Johannes | McGraw-Hill | 2003 | 3rd | 0072465638 | Database management
005.74 | Designing data-intensive applications | Kleppmann, Martin | O'Reilly | 2017 | | 9781449373320 | Database management; Distributed computing
005.1 | Algorithms | Sedgewick, Robert; Wayne, Kevin | Addison-Wesley | 2011 | 4th | 9780321573513 | Computer algorithms
005.1 | Algorithm design | Kleinberg, Jon; Tardos, Éva | Addison-Wesley | 2006 | | 9780321295354 | Computer algorithms
005.1 | The algorithm design manual | Skiena, Steven S. | Springer | 2008 | 2nd | 9781848000698 | Computer algorithms
005.1 | The art of computer programming : fundamental algorithms | Knuth, Donald E. | Addison-Wesley | 1997 | 3rd | 0201896834 | Computer programming; Computer algorithms
005.73 | Schaum's outline of data structures | Lipschutz, Seymour | McGraw-Hill | 1986 | | 0070380015 | Data structures (Computer science)
005.73 | Data structures and algorithm analysis in C++ | Weiss, Mark Allen | Pearson | 2014 | 4th | 9780132847377 | Data structures (Computer science); C++ (Computer program language)
005.133 | Let us C | Kanetkar, Yashavant | BPB Publications | 2016 | 15th | | C (Computer program language)
005.133 | Programming in ANSI C | Balagurusamy, E. | McGraw Hill Education | 2019 | 8th | 9789353165130 | C (Computer program language)
005.133 | C++ primer | Lippman, Stanley B.; Lajoie, Josée; Moo, Barbara E. | Addison-Wesley | 2013 | 5th | 9780321714114 | C++ (Computer program language)
005.133 | CLR via C# | Richter, Jeffrey | Microsoft Press | 2012 | 4th | 9780735667457 | C# (Computer program language)
005.133 | Java : the complete reference | Schildt, Herbert | McGraw-Hill | 2019 | 11th | 9781260440232 | Java (Computer program language)
005.133 | Learning Python | Lutz, Mark | O'Reilly | 2013 | 5th | 9781449355739 | Python (Computer program language)
005.133 | Python crash course | Matthes, Eric | No Starch Press | 2023 | 3rd | 9781718502703 | Python (Computer program language)
005.133 | Eloquent JavaScript | Haverbeke, Marijn | No Starch Press | 2018 | 3rd | 9781593279509 | JavaScript (Computer program language)
005.13 | Structure and interpretation of computer programs | Abelson, Harold; Sussman, Gerald Jay | MIT Press | 1996 | 2nd | 0262510871 | Computer programming
005.1 | Software engineering | Sommerville, Ian | Pearson | 2016 | 10th | 9780133943030 | Software engineering
005.1 | Software engineering : a practitioner's approach | Pressman, Roger S.; Maxim, Bruce R. | McGraw-Hill | 2015 | 8th | 9780078022128 | Software engineering
005.1 | The mythical man-month : essays on software engineering | Brooks, Frederick P. | Addison-Wesley | 1995 | Anniversary | 0201835959 | Software engineering
511.3 | Introduction to the theory of computation | Sipser, Michael | Cengage Learning | 2013 | 3rd | 9781133187790 | Machine theory; Computational complexity
511.3 | Introduction to automata theory, languages, and computation | Hopcroft, John E.; Motwani, Rajeev; Ullman, Jeffrey D. | Addison-Wesley | 2007 | 3rd | 9780321455369 | Machine theory; Formal languages
006.31 | Machine learning | Mitchell, Tom M. | McGraw-Hill | 1997 | | 0070428077 | Machine learning
006.4 | Pattern recognition and machine learning | Bishop, Christopher M. | Springer | 2006 | | 9780387310732 | Machine learning; Pattern perception
006.31 | Hands-on machine learning with Scikit-Learn, Keras, and TensorFlow | Géron, Aurélien | O'Reilly | 2022 | 3rd | 9781098125974 | Machine learning; Python (Computer program language)
006.31 | Reinforcement learning : an introduction | Sutton, Richard S.; Barto, Andrew G. | MIT Press | 2018 | 2nd | 9780262039246 | Machine learning
006.312 | Data mining : concepts and techniques | Han, Jiawei; Kamber, Micheline; Pei, Jian | Morgan Kaufmann | 2012 | 3rd | 9780123814791 | Data mining
006.6 | Digital image processing | Gonzalez, Rafael C.; Woods, Richard E. | Pearson | 2018 | 4th | 9780133356724 | Image processing
005.1 | Refactoring : improving the design of existing code | Fowler, Martin | Addison-Wesley | 2019 | 2nd | 9780134757599 | Software refactoring
005.1 | Code complete | McConnell, Steve | Microsoft Press | 2004 | 2nd | 0735619670 | Software engineering
005.1 | Programming pearls | Bentley, Jon | Addison-Wesley | 2000 | 2nd | 0201657880 | Computer programming
005.1 | Cracking the coding interview | McDowell, Gayle Laakmann | CareerCup | 2015 | 6th | 9780984782857 | Computer programming; Employment interviewing
005.133 | Effective modern C++ | Meyers, Scott | O'Reilly | 2015 | | 9781491903995 | C++ (Computer program language)
005.133 | Python for data analysis | McKinney, Wes | O'Reilly | 2022 | 3rd | 9781098104030 | Python (Computer program language); Data mining
005.133 | The Go programming language | Donovan, Alan A. A.; Kernighan, Brian W. | Addison-Wesley | 2016 | | 9780134190440 | Go (Computer program language)
005.43 | Advanced programming in the UNIX environment | Stevens, W. Richard; Rago, Stephen A. | Addison-Wesley | 2013 | 3rd | 9780321637734 | UNIX (Operating system)
005.82 | Applied cryptography : protocols, algorithms, and source code in C | Schneier, Bruce | Wiley | 1996 | 2nd | 0471117099 | Cryptography
025.04 | Introduction to information retrieval | Manning, Christopher D.; Raghavan, Prabhakar; Schütze, Hinrich | Cambridge University Press | 2008 | | 9780521865715 | Information retrieval
006.35 | Speech and language processing | Jurafsky, Daniel; Martin, James H. | Prentice Hall | 2009 | 2nd | 9780131873216 | Natural language processing
006.31 | The elements of statistical learning | Hastie, Trevor; Tibshirani, Robert; Friedman, Jerome | Springer | 2009 | 2nd | 9780387848570 | Machine learning; Statistics
`;
