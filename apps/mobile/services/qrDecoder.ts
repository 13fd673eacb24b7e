// On a phone, the camera decodes QR codes itself.
export {};
