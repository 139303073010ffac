andromeda-galaxy.jpg:
  title: The Andromeda Galaxy
  credit: LEE and HG731GZ · CC BY 3.0
asteroid-belt.jpg:
  title: The asteroid belt, between Mars and Jupiter
  credit: Atiya
binary-pulsar.jpg:
  title: Two neutron stars spiralling together (not to scale)
  credit: Atiya
christmas-tree-cluster.jpg:
  title: The Christmas Tree Cluster
  credit: Dylan O'Donnell · Public domain
enzyme.jpg:
  title: An enzyme holds a molecule, changes it and lets it go
  credit: Atiya
finding-polaris.jpg:
  title: Finding Polaris from Imphal, at 20:30 in mid-February
  credit: Atiya
fish-features.jpg:
  title: Features used to tell fishes apart, on a generalised fish
  credit: Atiya
gravitational-waves.jpg:
  title: Drawing of ripples spreading from two black holes
  credit: Atiya
helix-nebula.jpg:
  title: The Helix Nebula, gas shed by a star that is becoming a white dwarf
  credit: Dylan O'Donnell · Public domain
hill-stream-fishes.jpg:
  title: Drawing of small fishes in a stony stream
  credit: Atiya
horsehead-nebula.jpg:
  title: The Horsehead and Flame Nebulae in Orion
  credit: Dylan O'Donnell · Public domain
jewel-box-cluster.jpg:
  title: The Jewel Box Cluster in the Southern Cross
  credit: ESO/Y. Beletsky · CC BY 4.0
jupiter.jpg:
  title: Jupiter
  credit: Map by James Hastings-Trew, Cassini data · Free to use in artwork and renderings
lagoon-nebula.jpg:
  title: The Lagoon Nebula in Sagittarius
  credit: Dylan O'Donnell · Public domain
lung-fluke-life-cycle.jpg:
  title: The life cycle of a lung fluke
  credit: Atiya
mars.jpg:
  title: Mars
  credit: Courtesy NASA/JPL-Caltech · Any use, with credit
measuring-angles.jpg:
  title: Angles measured with a hand at arm's length
  credit: Atiya
meteor-radiant.jpg:
  title: The meteors of a shower seem to spread from one point
  credit: Atiya
microwave-background-spectrum.jpg:
  title: The calculated spectrum of a blackbody at 2.725 kelvin
  credit: Atiya
moon-phases.jpg:
  title: The phases of the Moon
  credit: Atiya, with a Moon image by USGS Astrogeology, Clementine data · Public domain
moon.jpg:
  title: The near side of the Moon
  credit: USGS Astrogeology, Clementine data · Public domain
ngc-300.jpg:
  title: The spiral galaxy NGC 300
  credit: ESO · CC BY 4.0
ngc-3293.jpg:
  title: The young star cluster NGC 3293
  credit: ESO/G. Beccari · CC BY 4.0
ngc-6752.jpg:
  title: The globular cluster NGC 6752
  credit: ESO · CC BY 4.0
omega-nebula.jpg:
  title: The Omega Nebula in Sagittarius
  credit: Dylan O'Donnell · Public domain
orchid-flower.jpg:
  title: The parts of a generalised orchid flower
  credit: Atiya
orion-nebula.jpg:
  title: The Orion Nebula
  credit: HG731GZ · CC BY 3.0
orion-signposts.jpg:
  title: Orion's Belt points to Sirius, Aldebaran and the Pleiades
  credit: Atiya
pinhole-projection.jpg:
  title: Projecting the Sun through a pinhole
  credit: Atiya
pleiades.jpg:
  title: Khongjomnubi, the Pleiades
  credit: HG731GZ · CC BY 3.0
prawn-nebula.jpg:
  title: Glowing hydrogen in the Prawn Nebula
  credit: Dylan O'Donnell · Public domain
prime-spiral.jpg:
  title: The whole numbers in a square spiral, with the primes in gold
  credit: Atiya
pulsar.jpg:
  title: A pulsar sweeps its beams past us, making regular pulses
  credit: Atiya
saturn.jpg:
  title: Saturn
  credit: Map by Oleg Pluton, rings drawn · CC BY 4.0
sculptor-galaxy.jpg:
  title: The Sculptor Galaxy
  credit: HG731GZ · CC BY 3.0
southern-pinwheel-galaxy.jpg:
  title: The Southern Pinwheel Galaxy
  credit: TRAPPIST/E. Jehin/ESO · CC BY 4.0
space-station-sunlight.jpg:
  title: The space station in sunlight above an observer in darkness (not to scale)
  credit: Atiya
star-trails.jpg:
  title: Drawing of the stars circling Polaris as the Earth turns
  credit: Atiya
triangulum-galaxy.jpg:
  title: The Triangulum Galaxy
  credit: HG731GZ · CC BY 3.0
twilight.jpg:
  title: The three twilights, by how far the Sun is below the horizon
  credit: Atiya
venus.jpg:
  title: Venus
  credit: Map by Oleg Pluton · CC BY 4.0
