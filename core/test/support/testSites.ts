export const STOCKHOLM = { latitudeDegrees: 59.329, longitudeDegrees: 18.069 };
export const KIRUNA = { latitudeDegrees: 67.856, longitudeDegrees: 20.225 };
