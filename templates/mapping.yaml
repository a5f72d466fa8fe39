# Describes tables that the publisher cannot read on its own. This one describes breeder.csv.
tables:
  - file: breeder.csv
    breed: angus
    units: us
    # Four or more zeros in a row are missing values. Write "zero" if they are real.
    zeroRuns: blank
    columns:
      # Each header, in quotation marks, and what its column holds.
      'Tag #': name
      'BW': ignore
      'Birth': BW

# Traits that Sirebook does not have. A column headed by the key or a label is read as the trait.
traits:
  - key: GL
    labels:
      en: Gestation length EPD
      es: DEP largo de gestación
      pt: DEP período de gestação
    unit: days
    group: calving
    higherIsBetter: false
    maxDecimals: 1
    min: -15
    max: 15
