export const QUANTITIES = ['pressure', 'temperature', 'cloud', 'precipitation'] as const;
export type Quantity = (typeof QUANTITIES)[number];

/** A stored number means `stored * scale + offset`. */
export interface Conversion {
  scale: number;
  offset: number;
}

interface Reading {
  quantity: Quantity;
  /** By the units that ecCodes names, into hPa, °C, percent and mm. */
  units: Record<string, Conversion>;
  /** GRIB code table 4.5. Without it, any surface will do. */
  surfaces?: number[];
}

const times = (scale: number): Conversion => ({ scale, offset: 0 });
const SEA_LEVEL: Reading = { quantity: 'pressure', units: { Pa: times(0.01) } };

/** By ecCodes' short name. `mslet` is left out: it is another reduction to sea level, some hPa away from `prmsl`. */
export const READINGS: Record<string, Reading> = {
  msl: SEA_LEVEL,
  prmsl: SEA_LEVEL,
  '2t': { quantity: 'temperature', units: { K: { scale: 1, offset: -273.15 } } },
  // GFS gives single layers the same name. These three surfaces stand for the whole atmosphere.
  tcc: { quantity: 'cloud', units: { '%': times(1), '(0 - 1)': times(100) }, surfaces: [1, 10, 200] },
  tp: { quantity: 'precipitation', units: { m: times(1000), 'kg m**-2': times(1) } },
};

export interface Model {
  name: string;
  /** In ASCII, since it travels in a header. */
  credit: string;
}

/** By originating centre. Data from any other is refused, since it could not be credited. */
export const MODELS: Record<string, Model> = {
  kwbc: { name: 'NOAA GFS', credit: 'Based on NOAA/NCEP GFS data (public domain), interpolated' },
  ecmf: {
    name: 'ECMWF',
    credit:
      'Based on data and products of the European Centre for Medium-Range Weather Forecasts (ECMWF), www.ecmwf.int, CC BY 4.0, interpolated',
  },
};
