- slug: shirui-kashong
  name: Shirui Kashong
  lat: 25.1
  lng: 94.4588
  bortle: 3
  notes: >-
    A summit about 18 km east of Ukhrul town, 2,835 m high by the district's figure. The last part
    is on foot, up a steep trail; allow four to five hours for the trek and walk it in daylight.
    Expect frost in January. The Shirui lily grows here, so keep to the path. The Bortle class is
    an estimate from the setting, not a measurement. Night access is unconfirmed, so check access
    and safety locally before you travel.
- slug: dzukou-valley
  name: Dzukou Valley
  lat: 25.5535
  lng: 94.067
  bortle: 3
  notes: >-
    A valley at about 2,450 m on the Nagaland border, reached on foot. From Mao, 96 km from
    Imphal, the route over Mount Iso is listed as five hours, but one party needed ropes and a
    night in camp. Trails from Viswema and Jakhama in Nagaland lead to a guest house about 45
    minutes above the valley. Winter can freeze the stream. The Bortle class is an estimate from
    the setting, not a measurement. Night access is unconfirmed, so check access and safety
    locally before you travel.
- slug: kamjong
  name: Kamjong
  lat: 24.8585
  lng: 94.5155
  bortle: 3
  notes: >-
    A district headquarters village about 120 km from Imphal, on the state highway from Ukhrul.
    The roads are poor, and landslides are frequent in the rains. Skies are clearer from October
    to February. The Bortle class is an estimate from the setting, not a measurement. Night access
    is unconfirmed, so check access and safety locally before you travel.
- slug: tengnoupal
  name: Tengnoupal
  lat: 24.3855
  lng: 94.1472
  bortle: 3
  notes: >-
    The highest point of the Imphal–Moreh highway, 69 km from Imphal at about 1,450 m. Take warm
    clothes in any month, and expect fog in the rains. Maps disagree on the exact position, so
    treat the pin as approximate. The Bortle class is an estimate from the setting, not a
    measurement. Night access is unconfirmed, so check access and safety locally before you travel.
- slug: ukhrul
  name: Ukhrul
  lat: 25.1167
  lng: 94.3667
  bortle: 4
  notes: >-
    A hill town about 84 km from Imphal, some three hours by the national highway, with a bus
    service. October to March is the best season, and winters are cold and dry. The pin marks the
    town; look for open ground away from its lamps. The Bortle class is an estimate from the
    setting, not a measurement. Night access is unconfirmed, so check access and safety locally
    before you travel.
- slug: tamenglong
  name: Tamenglong
  lat: 24.9907
  lng: 93.5009
  bortle: 4
  notes: >-
    A hill town at about 1,260 m, 147 km from Imphal by way of Khongsang or Kangpokpi. Allow most
    of a day by bus. Landslides are common in the rains. The pin marks the town; look for open
    ground away from its lamps. The Bortle class is an estimate from the setting, not a
    measurement. Night access is unconfirmed, so check access and safety locally before you travel.
- slug: loktak-lake
  name: Loktak Lake
  lat: 24.55
  lng: 93.783
  bortle: 4
  notes: >-
    Wide horizons 48 km from Imphal and 3 km from the bus stop at Moirang Bazar. The pin marks the
    lake itself, so ask the way to Sendra, which has a viewpoint, a tourist home and a cafeteria.
    The Bortle class is an estimate from the setting, not a measurement. Night access is
    unconfirmed, so check access and safety locally before you travel.
- slug: nongmaiching
  name: Nongmaiching
  lat: 24.804
  lng: 94.035
  bortle: 5
  notes: >-
    A hill of about 1,565 m just east of Imphal, climbed on foot. Face east to put the city's glow
    behind you. It is a reserved forest and a sacred place of Meitei pilgrimage, so ask before you
    set up and leave nothing behind. The Bortle class is an estimate from the setting, not a
    measurement. Night access is unconfirmed, so check access and safety locally before you travel.
