andromeda-galaxy.jpg:
  title: The Andromeda Galaxy
  credit: LEE and HG731GZ · CC BY 3.0
christmas-tree-cluster.jpg:
  title: The Christmas Tree Cluster
  credit: Dylan O'Donnell · Public domain
helix-nebula.jpg:
  title: The Helix Nebula, gas shed by a star that is becoming a white dwarf
  credit: Dylan O'Donnell · Public domain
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
mars.jpg:
  title: Mars
  credit: Courtesy NASA/JPL-Caltech · Any use, with credit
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
orion-nebula.jpg:
  title: The Orion Nebula
  credit: HG731GZ · CC BY 3.0
pleiades.jpg:
  title: Khongjomnubi, the Pleiades
  credit: HG731GZ · CC BY 3.0
prawn-nebula.jpg:
  title: Glowing hydrogen in the Prawn Nebula
  credit: Dylan O'Donnell · Public domain
saturn.jpg:
  title: Saturn
  credit: Map by Oleg Pluton, rings drawn · CC BY 4.0
sculptor-galaxy.jpg:
  title: The Sculptor Galaxy
  credit: HG731GZ · CC BY 3.0
southern-pinwheel-galaxy.jpg:
  title: The Southern Pinwheel Galaxy
  credit: TRAPPIST/E. Jehin/ESO · CC BY 4.0
triangulum-galaxy.jpg:
  title: The Triangulum Galaxy
  credit: HG731GZ · CC BY 3.0
venus.jpg:
  title: Venus
  credit: Map by Oleg Pluton · CC BY 4.0
