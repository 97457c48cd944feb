export const textRecognition = {};
