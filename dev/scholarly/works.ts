/** Open Library's `jscmd=data` records, by the one ISBN that each edition is stored under. */
export const SAMPLE_EDITIONS: Record<string, object> = {
  "9780262033848": {
    title: "Introduction to Algorithms",
    authors: [
      { name: "Thomas H. Cormen" },
      { name: "Charles E. Leiserson" },
      { name: "Ronald L. Rivest" },
      { name: "Clifford Stein" },
    ],
  },
  "9781449373320": {
    title: "Designing Data-Intensive Applications",
    subtitle: "The Big Ideas Behind Reliable, Scalable, and Maintainable Systems",
    authors: [{ name: "Martin Kleppmann" }],
  },
  "020161622X": {
    title: "The Pragmatic Programmer",
    authors: [{ name: "Andrew Hunt" }, { name: "David Thomas" }],
  },
};

/** Crossref's work records, by lower-case DOI. */
export const SAMPLE_ARTICLES: Record<string, object> = {
  "10.3892/ijo_00000353": {
    title: [
      "Human bladder cancer cells undergo cisplatin-induced apoptosis that is associated with " +
        "p53-dependent and p53-independent responses",
    ],
    author: [{ family: "Stravopodis" }],
  },
  "10.1145/362384.362685": {
    title: ["A relational model of data for large shared data banks"],
    author: [{ given: "E. F.", family: "Codd" }],
  },
  "10.1002/j.1538-7305.1948.tb01338.x": {
    title: ["A Mathematical Theory of Communication"],
    author: [{ given: "C. E.", family: "Shannon" }],
  },
};
