import { parseMrz } from '../../../../functions/src/extraction/values/parseMrz';

// The specimen holder of ICAO Doc 9303.
const NAME_LINE = 'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<';
const DATA_LINE = 'L898902C36UTO7408122F1204159ZE184226B<<<<<10';

describe('parseMrz', () => {
  it('parses a passport', () => {
    expect(parseMrz([NAME_LINE, DATA_LINE])).toEqual({
      documentCode: 'P',
      issuingState: 'UTO',
      number: 'L898902C3',
      birthDate: '1974-08-12',
      expiryDate: '2012-04-15',
    });
  });

  it('parses a three-line card', () => {
    expect(
      parseMrz(['I<UTOD231458907<<<<<<<<<<<<<<<', '7408122F1204159UTO<<<<<<<<<<<6']),
    ).toMatchObject({ number: 'D23145890', expiryDate: '2012-04-15' });
  });

  it('tolerates spaces, missing fillers and O for 0', () => {
    expect(parseMrz(['L8989 O2C36UTO74O8122 F12O4159<<10'])).toMatchObject({
      number: 'L898902C3',
      expiryDate: '2012-04-15',
    });
  });

  it('returns null for a field whose check digit fails', () => {
    expect(parseMrz([DATA_LINE.replace('120415', '120416')])).toMatchObject({
      number: 'L898902C3',
      expiryDate: null,
    });
  });

  it('returns null for ordinary text', () => {
    expect(parseMrz(['Certificate No. 2010216121982071'])).toBeNull();
  });
});
