export const FIELD_LABELS = {
  /** OCR reads "№" as "Ne". */
  numberMarker: `
    no | nr | num | number | numbered | # | id | code | numéro | número | nummer | numer | număr
    nomor | nombor | numarası | broj | číslo | số | số hiệu | 编号 | 号码 | 号 | nro | ne`,
  issuer: `
    issued by | issuing authority | issuing administration | issuing office | issuing body
    issuer | issuing post name | issuing organization | issuing institution | training provider
    training centre name | name of clinic | autorité de délivrance | expedido por | cơ quan cấp
    签发机关`,
  /** Labels of other fields. They end the search for the value of a neighbouring label. */
  otherField: `
    name | surname | given names | nationality | sex | gender | height | address | signature
    rank | capacity | place of issue | place of birth | country of issue | port of issue
    issuing country | issued to | issued under | awarded to | granted to | valid for
    not valid for | number of entries | no of entries | entries | duration of stay | limitations
    limitation | limitations applying | restrictions | no restrictions | no limitations
    tonnage | trading area | propulsion power | remarks | yes no | issued pursuant to
    issued in accordance with | area of validity | scope of validity | territorial validity
    geographical validity`,
};
