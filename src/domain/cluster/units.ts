export const BYTES_PER_GIGABYTE = 1e9;
export const BYTES_PER_TERABYTE = 1e12;
export const SECONDS_PER_HOUR = 3_600;
export const SECONDS_PER_DAY = 86_400;
