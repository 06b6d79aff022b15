// Generated from server/openapi.json by `npm run generate:api`.
export const LIMITS = {
  "Addendum": {
    "body": {
      "maxLength": 500000
    }
  },
  "Appointment": {
    "durationMin": {
      "maximum": 240,
      "minimum": 15
    },
    "sortIndex": {
      "maximum": 1000000,
      "minimum": 0
    },
    "notes": {
      "maxLength": 1000
    }
  },
  "AuditExportRequest": {
    "before": {
      "maximum": 9007199254740992,
      "minimum": 0
    }
  },
  "CodeSearchRequest": {
    "text": {
      "maxLength": 200
    }
  },
  "Coordinate": {
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    }
  },
  "DeletionRequest": {
    "code": {
      "maxLength": 32
    }
  },
  "Document": {
    "fileName": {
      "maxLength": 255,
      "minLength": 1
    },
    "mime": {
      "maxLength": 255
    },
    "sizeBytes": {
      "maximum": 26214400,
      "minimum": 0
    }
  },
  "DraftRequest": {
    "transcript": {
      "maxLength": 100000
    }
  },
  "GeocodeRequest": {
    "address": {
      "maxLength": 300,
      "minLength": 1
    }
  },
  "GeocodedPin": {
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    }
  },
  "InviteAccept": {
    "code": {
      "maxLength": 64
    }
  },
  "Message": {
    "body": {
      "maxLength": 4000,
      "minLength": 1
    }
  },
  "MileageRate": {
    "year": {
      "maximum": 2200,
      "minimum": 2000
    },
    "centsPerMile": {
      "exclusiveMinimum": 0,
      "maximum": 500
    }
  },
  "Note": {
    "transcript": {
      "maxLength": 100000
    },
    "subjective": {
      "maxLength": 100000
    },
    "objective": {
      "maxLength": 100000
    },
    "assessment": {
      "maxLength": 100000
    },
    "plan": {
      "maxLength": 100000
    },
    "cptCodes": {
      "maxItems": 25
    },
    "icdCodes": {
      "maxItems": 25
    },
    "recordedSec": {
      "maximum": 86400,
      "minimum": 0
    },
    "draftedLength": {
      "maximum": 200000,
      "minimum": 0
    },
    "sentences": {
      "maxItems": 50000
    },
    "reviewFlags": {
      "maxItems": 50000
    },
    "suggestions": {
      "maxItems": 1000
    }
  },
  "NoteFlag": {
    "sentence": {
      "maxLength": 100000
    },
    "text": {
      "maxLength": 100000
    }
  },
  "NoteSentence": {
    "text": {
      "maxLength": 100000
    },
    "sourceText": {
      "maxLength": 100000
    }
  },
  "NoteSuggestion": {
    "text": {
      "maxLength": 100000
    }
  },
  "OrganizationCreate": {
    "name": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "OrganizationUpdate": {
    "name": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "PasswordSignInRequest": {
    "deviceName": {
      "maxLength": 100
    },
    "password": {
      "maxLength": 128
    }
  },
  "PasswordUpdate": {
    "code": {
      "maxLength": 32
    },
    "password": {
      "maxLength": 128,
      "minLength": 10
    }
  },
  "Patient": {
    "firstName": {
      "maxLength": 100,
      "minLength": 1
    },
    "lastName": {
      "maxLength": 100,
      "minLength": 1
    },
    "mrn": {
      "maxLength": 40
    },
    "diagnosis": {
      "maxLength": 300
    },
    "precautions": {
      "maxLength": 500
    },
    "address": {
      "maxLength": 300
    },
    "city": {
      "maxLength": 100
    },
    "zip": {
      "maxLength": 10
    },
    "phone": {
      "maxLength": 40
    },
    "payer": {
      "maxLength": 100
    },
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    }
  },
  "PatientDetails": {
    "firstName": {
      "maxLength": 100,
      "minLength": 1
    },
    "lastName": {
      "maxLength": 100,
      "minLength": 1
    },
    "mrn": {
      "maxLength": 40
    },
    "diagnosis": {
      "maxLength": 300
    },
    "precautions": {
      "maxLength": 500
    },
    "address": {
      "maxLength": 300
    },
    "city": {
      "maxLength": 100
    },
    "zip": {
      "maxLength": 10
    },
    "phone": {
      "maxLength": 40
    },
    "payer": {
      "maxLength": 100
    }
  },
  "PushItem": {
    "entity": {
      "maxLength": 40
    },
    "baseVersion": {
      "maximum": 9007199254740992,
      "minimum": 0
    }
  },
  "PushRequest": {
    "items": {
      "maxItems": 500
    }
  },
  "Reassignment": {
    "appointmentIds": {
      "maxItems": 5000
    }
  },
  "RouteRequest": {
    "stops": {
      "maxItems": 100
    }
  },
  "RouteStop": {
    "id": {
      "maxLength": 100,
      "minLength": 1
    },
    "lat": {
      "maximum": 90,
      "minimum": -90
    },
    "lng": {
      "maximum": 180,
      "minimum": -180
    },
    "durationMin": {
      "maximum": 240,
      "minimum": 0
    }
  },
  "Thread": {
    "title": {
      "maxLength": 100
    }
  },
  "ThreadCreate": {
    "memberIds": {
      "maxItems": 250
    },
    "title": {
      "maxLength": 100
    }
  },
  "TimeCorrection": {
    "originalSec": {
      "maximum": 1000000000,
      "minimum": 0
    },
    "correctedSec": {
      "maximum": 1000000000,
      "minimum": 0
    },
    "reason": {
      "maxLength": 300,
      "minLength": 1
    }
  },
  "Trip": {
    "miles": {
      "maximum": 2000,
      "minimum": 0
    },
    "reason": {
      "maxLength": 500
    },
    "purpose": {
      "maxLength": 200
    },
    "measuredMiles": {
      "maximum": 100000,
      "minimum": 0
    },
    "destinationCity": {
      "maxLength": 100
    },
    "destinationZip": {
      "maxLength": 10
    },
    "reviewReasons": {
      "maxItems": 4
    }
  },
  "UserUpdate": {
    "displayName": {
      "maxLength": 100,
      "minLength": 1
    },
    "credentials": {
      "maxLength": 40
    }
  },
  "VerifyRequest": {
    "deviceName": {
      "maxLength": 100
    },
    "code": {
      "maxLength": 32
    }
  },
  "VersionedThread": {
    "title": {
      "maxLength": 100
    }
  },
  "Visit": {
    "travelSec": {
      "maximum": 1000000000,
      "minimum": 0
    },
    "onSiteSec": {
      "maximum": 1000000000,
      "minimum": 0
    },
    "docSec": {
      "maximum": 1000000000,
      "minimum": 0
    },
    "distanceMeters": {
      "maximum": 100000000,
      "minimum": 0
    },
    "timeZone": {
      "maxLength": 64
    },
    "notSeenReason": {
      "maxLength": 300
    },
    "reviewReasons": {
      "maxItems": 4
    },
    "manualMiles": {
      "maximum": 2000,
      "minimum": 0
    },
    "manualReason": {
      "maxLength": 500
    },
    "timeCorrections": {
      "maxItems": 300
    },
    "earlierAttempts": {
      "maxItems": 300
    }
  },
  "VisitAttempt": {
    "travelSec": {
      "maximum": 1000000000,
      "minimum": 0
    },
    "onSiteSec": {
      "maximum": 1000000000,
      "minimum": 0
    },
    "docSec": {
      "maximum": 1000000000,
      "minimum": 0
    },
    "distanceMeters": {
      "maximum": 100000000,
      "minimum": 0
    },
    "timeZone": {
      "maxLength": 64
    },
    "notSeenReason": {
      "maxLength": 300
    },
    "reviewReasons": {
      "maxItems": 4
    },
    "manualMiles": {
      "maximum": 2000,
      "minimum": 0
    },
    "manualReason": {
      "maxLength": 500
    },
    "timeCorrections": {
      "maxItems": 300
    }
  }
} as const;
