// Published days, by source. A row is: date | Long Count | Tzolk'in | Haab' | Night Lord, with a
// dash where the source is silent. The table was compiled by a model.
export const PUBLISHED_DAYS = {
  'S. G. Morley, An Introduction to the Study of the Maya Hieroglyphs (1915)': `
    - | 9.14.13.4.17 | 12 Kaban | 5 K'ayab | -
    - | 9.15.6.14.6 | 6 Kimi | 4 Sek | -
    - | 9.0.0.0.0 | 8 Ajaw | 13 Keh | -
    - | 9.2.5.6.1 | 1 Imix | 9 Yaxk'in | -
    - | 9.12.2.0.16 | 5 Kib | 14 Yaxk'in | -
    - | 9.12.3.14.0 | 5 Ajaw | 8 Wo | -
    - | 9.12.3.17.2 | 2 Ik' | 10 Sek | -
    - | 9.16.5.0.0 | 8 Ajaw | 8 Sotz' | -
    - | 9.18.5.0.0 | 4 Ajaw | 13 Keh | -
    - | 9.12.15.13.7 | 9 Manik' | 0 K'ayab | -
    - | 9.18.10.0.0 | 10 Ajaw | 8 Sak | -
    - | 9.12.10.5.12 | 4 Eb | 10 Yax | -
    - | 9.15.0.0.0 | 4 Ajaw | 13 Yax | -
    - | 9.14.19.8.0 | 12 Ajaw | 18 Kumk'u | -
    - | 9.12.10.0.0 | 9 Ajaw | 18 Sotz' | -
    - | 9.12.5.0.1 | 4 Imix | 4 Xul | -
    - | 9.6.10.0.0 | 8 Ajaw | 13 Pax | -
    - | 9.1.0.0.0 | 6 Ajaw | 13 Yaxk'in | -
    - | 9.16.1.0.0 | 11 Ajaw | 8 Sek | -
    - | 9.12.8.14.0 | 11 Ajaw | 3 Pop | -
    - | 9.12.8.14.1 | 12 Imix | 4 Pop | -
    - | 9.12.8.14.2 | 13 Ik' | 5 Pop | -
    - | 9.12.8.14.3 | 1 Ak'bal | 6 Pop | -
    - | 9.2.13.0.0 | 4 Ajaw | 13 K'ayab | -
    - | 9.17.5.0.0 | 6 Ajaw | 13 K'ayab | -
    - | 1.18.5.4.0 | 1 Ajaw | 13 Mak | -
    - | 1.18.5.3.6 | 13 Kimi | 19 Keh | -
    - | 9.8.9.13.0 | 8 Ajaw | 13 Pop | -
    - | 9.9.10.0.0 | 2 Ajaw | 13 Pop | -
    - | 9.17.15.0.0 | 5 Ajaw | 3 Muwan | -
    - | 9.4.10.0.0 | 12 Ajaw | 8 Mol | -
    - | 9.15.5.0.0 | 10 Ajaw | 8 Ch'en | -
    - | 9.13.10.0.0 | 7 Ajaw | 3 Kumk'u | -
    - | 9.16.0.0.0 | 2 Ajaw | 13 Sek | -
    - | 8.6.2.4.17 | 8 Kaban | 0 K'ank'in | -
    - | 8.14.3.1.12 | 1 Eb | 0 Yaxk'in | -
    - | 10.2.9.1.0 | 13 Ajaw | 18 Yax | -
    - | 10.2.9.1.9 | 9 Muluk | 7 Sak | -
    - | 10.2.5.0.0 | 9 Ajaw | 18 Yax | -
    - | 10.2.10.0.0 | 2 Ajaw | 13 Ch'en | -
    - | 2.19.13.4.0 | 5 Ajaw | 3 Pax | -
    - | 11.19.13.4.0 | 9 Ajaw | 8 Yax | -
    - | 12.19.13.4.0 | 8 Ajaw | 13 Pop | -
    - | 9.0.19.2.4 | 2 K'an | 2 Yax | -
    - | 9.16.1.0.9 | 7 Muluk | 17 Sek | -
    - | 9.12.14.10.11 | 9 Chuwen | 9 K'ank'in | -
    - | 9.12.14.10.16 | 1 Kib | 14 K'ank'in | -
    - | 9.13.14.13.1 | 5 Imix | 19 Sak | -
    - | 9.18.15.0.0 | 3 Ajaw | 3 Yax | -
    - | 9.18.14.7.10 | 1 Ok | 18 K'ayab | -
    - | 9.16.10.0.0 | 1 Ajaw | 3 Sip | -
    - | 9.11.0.0.0 | 12 Ajaw | 8 Keh | -
    - | 9.14.0.0.0 | 6 Ajaw | 13 Muwan | -
    - | 9.8.13.0.0 | 5 Ajaw | 18 Sek | -
    - | 9.15.13.0.0 | 4 Ajaw | 8 Yaxk'in | -
    - | 2.0.0.0.0 | 2 Ajaw | 3 Wayeb | -
    - | 8.19.19.11.17 | 2 Kaban | 10 Xul | -
    - | 10.0.0.0.0 | 7 Ajaw | 18 Sip | -
    - | 9.15.15.0.0 | 9 Ajaw | 18 Xul | -
    - | 9.19.0.0.0 | 9 Ajaw | 18 Mol | -
    - | 10.1.0.0.0 | 5 Ajaw | 3 K'ayab | -
    - | 9.13.16.4.6 | 4 Kimi | 14 Wo | -
    - | 9.13.19.13.1 | 11 Imix | 14 Yax | -
    - | 9.17.0.0.0 | 13 Ajaw | 18 Kumk'u | -
    - | 9.16.11.13.1 | 11 Imix | 19 Muwan | -
    - | 9.15.9.14.6 | 7 Kimi | 9 Sotz' | -
    - | 9.15.10.0.0 | 3 Ajaw | 3 Mol | -
    - | 9.15.3.2.0 | 6 Ajaw | 18 Sak | -
    - | 9.16.18.9.19 | 12 Kawak | 2 Sak | -
    - | 9.0.16.5.9 | 1 Muluk | 2 K'ank'in | -
    - | 9.3.9.0.9 | 1 Muluk | 2 K'ank'in | -
    - | 9.6.1.13.9 | 1 Muluk | 2 K'ank'in | -
    - | 9.8.14.8.9 | 1 Muluk | 2 K'ank'in | -
    - | 9.11.7.3.9 | 1 Muluk | 2 K'ank'in | -
    - | 9.13.19.16.9 | 1 Muluk | 2 K'ank'in | -
    - | 9.16.12.11.9 | 1 Muluk | 2 K'ank'in | -
    - | 9.19.5.6.9 | 1 Muluk | 2 K'ank'in | -
    - | 9.12.19.12.9 | 1 Muluk | 2 Muwan | -
    - | 9.13.11.6.7 | 13 Manik' | 0 Xul | -
    - | 9.13.19.16.6 | 11 Kimi | 19 Mak | -
    - | 9.1.9.11.17 | 12 Kaban | 5 K'ayab | -
    - | 9.4.2.6.17 | 12 Kaban | 5 K'ayab | -
    - | 9.6.15.1.17 | 12 Kaban | 5 K'ayab | -
    - | 9.9.7.14.17 | 12 Kaban | 5 K'ayab | -
    - | 9.12.0.9.17 | 12 Kaban | 5 K'ayab | -
    - | 9.17.5.17.17 | 12 Kaban | 5 K'ayab | -
    - | 9.19.18.12.17 | 12 Kaban | 5 K'ayab | -
    - | 9.0.8.11.0 | 1 Ajaw | 8 Sip | -
    - | 9.3.1.6.0 | 1 Ajaw | 8 Sip | -
    - | 9.5.14.1.0 | 1 Ajaw | 8 Sip | -
    - | 9.8.6.14.0 | 1 Ajaw | 8 Sip | -
    - | 9.10.19.9.0 | 1 Ajaw | 8 Sip | -
    - | 9.13.12.4.0 | 1 Ajaw | 8 Sip | -
    - | 9.16.4.17.0 | 1 Ajaw | 8 Sip | -
    - | 9.18.17.12.0 | 1 Ajaw | 8 Sip | -
    - | 9.9.16.0.0 | 4 Ajaw | 8 Kumk'u | -
    - | 9.9.9.16.0 | 1 Ajaw | 18 K'ayab | -
    - | 8.16.14.11.5 | 3 Chikchan | 18 Sip | -
    - | 8.16.14.15.4 | 4 K'an | 17 Yaxk'in | -
    - | 8.16.14.9.3 | 13 Ak'bal | 16 Pop | -
    - | 9.15.9.9.4 | 9 K'an | 12 K'ayab | -
    - | 9.12.5.0.0 | 3 Ajaw | 3 Xul | -
    - | 9.5.19.3.0 | 8 Ajaw | 3 Sotz' | -
    - | 9.4.0.0.0 | 13 Ajaw | 18 Yax | -
    - | 10.2.0.0.0 | 3 Ajaw | 3 Keh | -
    - | 9.13.15.0.0 | 13 Ajaw | 18 Pax | -
    - | 9.16.13.4.17 | 8 Kaban | 5 Yaxk'in | -
    - | 9.16.15.0.0 | 7 Ajaw | 18 Pop | -
  `,
  'Pitts 2009, pp. 92 and 99, as quoted in github.com/antonsoo/horologium': `
    2004-01-01 | 12.19.10.16.3 | - | - | G8
    2004-01-02 | 12.19.10.16.4 | - | - | G9
    2004-01-03 | 12.19.10.16.5 | - | - | G1
    2004-01-04 | 12.19.10.16.6 | - | - | G2
    2004-01-05 | 12.19.10.16.7 | - | - | G3
    2004-01-06 | 12.19.10.16.8 | - | - | G4
    2004-01-07 | 12.19.10.16.9 | - | - | G5
    2004-01-08 | 12.19.10.16.10 | - | - | G6
    2004-01-09 | 12.19.10.16.11 | - | - | G7
    0674-07-05 | 9.12.2.0.16 | - | - | G7
  `,
  'mayaglyphs.org: Quirigua Stelae A, D and F, and the Glyph G overview': `
    - | 9.16.13.4.17 | 8 Kaban | 5 Yaxk'in | G7
    - | 9.17.5.0.0 | 6 Ajaw | 13 K'ayab | G9
    - | 9.14.13.4.17 | 12 Kaban | 5 K'ayab | -
    - | 9.15.6.14.6 | 6 Kimi | 4 Sek | -
    - | 9.15.0.0.0 | 4 Ajaw | 13 Yax | G9
    - | 9.15.0.0.1 | - | - | G1
    - | 9.15.0.0.2 | - | - | G2
    - | 9.15.0.0.3 | - | - | G3
    - | 9.15.0.0.9 | - | - | G9
    - | 9.15.0.0.10 | - | - | G1
    - | 9.15.0.0.11 | - | - | G2
  `,
  'Thompson 1950, appendix II: highland counts and the fall of Tenochtitlan': `
    1940-03-11 | - | 6 Kaban | - | -
    1940-11-26 | - | 6 Kaban | - | -
    1927-03-16 | - | 7 Ben | - | -
    1932-03-14 | - | 12 Etz'nab | - | -
    1553-07-26 | - | 13 Chikchan | - | -
    1521-08-23 | - | 1 Chikchan | - | -
  `,
  "Jenkins's day chart, alignment2012.com/fap5.html": `
    1996-11-01 | - | 12 Kimi | - | -
    1996-11-02 | - | 13 Manik' | - | -
    1996-11-03 | - | 1 Lamat | - | -
    1996-11-04 | - | 2 Muluk | - | -
    1996-11-05 | - | 3 Ok | - | -
    1996-11-06 | - | 4 Chuwen | - | -
    1996-11-07 | - | 5 Eb | - | -
    1996-11-08 | - | 6 Ben | - | -
    1996-11-09 | - | 7 Ix | - | -
    1996-11-10 | - | 8 Men | - | -
    1996-11-11 | - | 9 Kib | - | -
    1996-11-12 | - | 10 Kaban | - | -
    1996-11-13 | - | 11 Etz'nab | - | -
    1996-11-14 | - | 12 Kawak | - | -
    1996-11-15 | - | 13 Ajaw | - | -
    1996-11-16 | - | 1 Imix | - | -
    1996-11-17 | - | 2 Ik' | - | -
    1996-11-18 | - | 3 Ak'bal | - | -
    1996-11-19 | - | 4 K'an | - | -
    1996-11-20 | - | 5 Chikchan | - | -
    1996-11-21 | - | 6 Kimi | - | -
    1996-11-22 | - | 7 Manik' | - | -
    1996-11-23 | - | 8 Lamat | - | -
    1996-11-24 | - | 9 Muluk | - | -
    1996-11-25 | - | 10 Ok | - | -
    1996-11-26 | - | 11 Chuwen | - | -
    1996-11-27 | - | 12 Eb | - | -
    1996-11-28 | - | 13 Ben | - | -
    1996-11-29 | - | 1 Ix | - | -
    1996-11-30 | - | 2 Men | - | -
    1996-12-01 | - | 3 Kib | - | -
  `,
  "the K'iche' count as published at thefourpillars.net": `
    2016-06-20 | - | 7 Kaban | - | -
    2019-08-21 | - | 7 Ix | - | -
    2020-10-02 | - | 12 Ik' | - | -
    2021-06-19 | - | 12 Ik' | - | -
    2022-09-06 | - | 1 Kimi | - | -
    2023-06-19 | - | 1 Eb | - | -
    2024-06-18 | - | 2 Kaban | - | -
    2025-01-13 | - | 3 Kimi | - | -
    2025-06-18 | - | 3 Ik' | - | -
    2025-10-14 | - | 4 Ajaw | 18 Yax | -
  `,
  'diagnosis2012.co.uk/dspell.htm': `
    2005-07-23 | - | 13 Eb | - | -
  `,
  "Wikipedia, K'atun": `
    2006-12-05 | 12.19.13.15.12 | - | - | -
  `,
};
