- sourceId: pleiades
  title: Khongjomnubi, the Pleiades
  image: pleiades.jpg
- sourceId: andromeda-galaxy
  title: The Andromeda Galaxy
  image: andromeda-galaxy.jpg
- sourceId: omega-nebula
  title: The Omega Nebula
  image: omega-nebula.jpg
- sourceId: triangulum-galaxy
  title: The Triangulum Galaxy
  image: triangulum-galaxy.jpg
- sourceId: prawn-nebula
  title: The Prawn Nebula
  image: prawn-nebula.jpg
- sourceId: ngc-6752
  title: The globular cluster NGC 6752
  image: ngc-6752.jpg
