export const BYTES_PER_MB = 1_000_000;
