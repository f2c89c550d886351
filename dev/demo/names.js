const list = text => text.split(', ');

export const FIRST_NAMES = list(
  'Aisha, Andre, Beatriz, Ben, Caleb, Camila, Chloe, Dev, Diego, Elena, Eli, Fatima, Felix, Grace, Hana, Imani, Isaac, Jonah, José, Kai, Keisha, Leila, Liam, Lucía, Malik, Marcus, Mei, Nadia, Noah, Olivia, Omar, Priya, Quinn, Rafael, Sofia, Tariq, Tess, Wei, Yusuf, Zoë',
);

export const LAST_NAMES = list(
  "Abara, Bennett, Brooks, Chen, Cohen, Delgado, Dubois, Ferrer, Fitzgerald, García, Haddad, Hughes, Ito, Jensen, Kim, Kowalski, Mbeki, Moreau, Müller, Nakamura, Nguyen, Núñez, O'Brien, Park, Patel, Petrov, Raman, Reyes, Rossi, Singh, Thompson, Walker, Whitfield, Yilmaz",
);

const ANY_SPORT = list(
  'Night Owls, Lab Rats, Bench Mob, Office Hours, Extra Credit, The Undeclared, Study Break, Late Fees',
);

const BY_SPORT = {
  basketball: list(
    'Net Gains, Air Ballers, Hoop Dreams, Swish Cheese, The Turnovers, Brick Layers, Bank Shots, Rim Reapers, Full Court Mess, Dunkin Deans, Travel Agents, Pick and Troll, Ball Hogs, Zone Outs, Free Throes, The Department of Applied Buzzer Beating',
  ),
  soccer: list(
    'Grass Stains, Real Tired, Inter Mural, Toe Pokes, Late Tacklers, Nutmeg FC, Own Goalies, Corner Office',
  ),
  volleyball: list('Set for Life, Block Party, Serves You Right, Ace Inhibitors, Net Results, Dig Deep'),
  football: list('Capture the Flag, Fourth and Long, Blitz Quiz, Hail Marys, Pick Six, Red Zone Rebels'),
  softball: list('Base Invaders, Bat Attitudes, Pop Quiz, Diamond Cutters, Foul Play, Short Stops'),
  hockey: list('Puck Dynasty, Stick Figures, Sin Bin, Zamboni Drivers, Slap Happy, Top Shelf, Icing Optional'),
  kickball: list('Just for Kicks, Recess Rejects, Sole Mates, Rubber Souls, Alive and Kicking, Bunt Cakes'),
  dodgeball: list('Moving Targets, Duck and Cover, Dodge Fathers, Near Misses, Catch These Hands, Wrench Crew'),
  ultimate: list('Disc Jockeys, Huck Finns, Flying Saucers, Hammer Time, Floppy Discs'),
};

export const teamNamesFor = sport => [...(BY_SPORT[sport] ?? []), ...ANY_SPORT];

export const GROUPS = [
  ['Delta Rho Nu', 'greek', 'pink', 'Delta Diggers'],
  ['Kappa Tau Xi', 'greek', 'teal', 'Kappa Spikes'],
  ['Sigma Eta Psi', 'greek', 'blue', 'Sigma Storm'],
  ['Theta Omicron', 'greek', 'red', 'Theta Thunder'],
  ['Alpha Upsilon Mu', 'greek', 'purple', 'Alpha Aces'],
  ['Zeta Iota Chi', 'greek', 'orange', 'Zeta Zephyrs'],
  ['Hawthorne Hall', 'residence', 'green', 'Hawthorne Hawks'],
  ['Marching Band', 'other', 'white', 'Brass Attack'],
].map(([name, kind, color, teamName]) => ({ name, kind, color, teamName }));
