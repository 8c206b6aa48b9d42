declare module 'ggencoder/lib/GG-AisDecode' {
  export default class AisDecode {
    constructor(line: string, session: object);
    valid: boolean;
  }
}
