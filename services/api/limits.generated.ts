// Generated from server/openapi.yaml by `npm run generate`.
export const LIMITS = {
  "ContactInput": {
    "contact": {
      "minLength": 1,
      "maxLength": 254
    }
  },
  "CodeInput": {
    "contact": {
      "minLength": 1,
      "maxLength": 254
    },
    "code": {
      "minLength": 1,
      "maxLength": 20
    }
  },
  "RegistrationInput": {
    "displayName": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "UserInput": {
    "displayName": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "PushTokenInput": {
    "token": {
      "minLength": 1,
      "maxLength": 4096
    }
  },
  "DriverProfileInput": {
    "licenceClass": {
      "maxLength": 40
    },
    "licenceValidity": {
      "maxLength": 60
    }
  },
  "VehicleInput": {
    "plate": {
      "minLength": 1,
      "maxLength": 30
    },
    "make": {
      "maxLength": 40
    },
    "model": {
      "maxLength": 60
    },
    "year": {
      "minimum": 1900,
      "maximum": 2100,
      "message": "Enter a four-digit year, such as 2019."
    },
    "mileageKm": {
      "minimum": 0,
      "maximum": 2000000,
      "message": "Enter a mileage from 0 to 2,000,000 km."
    }
  },
  "ServiceRecordInput": {
    "workshopName": {
      "maxLength": 60
    },
    "workDone": {
      "minLength": 1,
      "maxLength": 1000
    },
    "priceCents": {
      "minimum": 0,
      "maximum": 10000000,
      "message": "Enter an amount from S$0 to S$100,000."
    },
    "mileageKm": {
      "minimum": 0,
      "maximum": 2000000,
      "message": "Enter a mileage from 0 to 2,000,000 km."
    }
  },
  "OpeningHours": {
    "weekday": {
      "minimum": 1,
      "maximum": 7
    },
    "opensAt": {
      "message": "Enter a time such as 09:00."
    },
    "closesAt": {
      "message": "Enter a time such as 09:00."
    }
  },
  "Workshop": {
    "starCounts": {
      "maxItems": 5
    }
  },
  "WorkshopInput": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "address": {
      "minLength": 1,
      "maxLength": 200
    },
    "lat": {
      "minimum": 1.15,
      "maximum": 1.48,
      "message": "Choose a location in Singapore."
    },
    "lng": {
      "minimum": 103.59,
      "maximum": 104.1,
      "message": "Choose a location in Singapore."
    },
    "services": {
      "maxItems": 20,
      "message": "Choose at least one service."
    },
    "areas": {
      "maxItems": 60,
      "message": "Choose at least one area."
    },
    "phone": {
      "maxLength": 30
    },
    "openingHours": {
      "maxItems": 7
    }
  },
  "InvitationInput": {
    "code": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "ReviewReplyInput": {
    "reply": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "RequestInput": {
    "category": {
      "minLength": 1,
      "maxLength": 40
    },
    "description": {
      "minLength": 10,
      "maxLength": 1000
    },
    "area": {
      "minLength": 1,
      "maxLength": 40
    },
    "photoUrls": {
      "maxItems": 5,
      "message": "Add up to 5 photos."
    },
    "lat": {
      "minimum": 1.15,
      "maximum": 1.48,
      "message": "Choose a location in Singapore."
    },
    "lng": {
      "minimum": 103.59,
      "maximum": 104.1,
      "message": "Choose a location in Singapore."
    }
  },
  "PriceBreakdown": {
    "partsCents": {
      "minimum": 0,
      "maximum": 10000000,
      "message": "Enter an amount from S$0 to S$100,000."
    },
    "labourCents": {
      "minimum": 0,
      "maximum": 10000000,
      "message": "Enter an amount from S$0 to S$100,000."
    },
    "feesCents": {
      "minimum": 0,
      "maximum": 10000000,
      "message": "Enter an amount from S$0 to S$100,000."
    }
  },
  "QuoteInput": {
    "priceCents": {
      "minimum": 100,
      "maximum": 10000000,
      "message": "Enter a price from S$1 to S$100,000."
    },
    "estHours": {
      "minimum": 1,
      "maximum": 720,
      "message": "Enter a time from 1 to 720 hours."
    },
    "note": {
      "maxLength": 500
    },
    "warrantyMonths": {
      "minimum": 1,
      "maximum": 120,
      "message": "Enter a warranty from 1 to 120 months."
    }
  },
  "ChangeOrderInput": {
    "description": {
      "minLength": 1,
      "maxLength": 500
    },
    "priceCents": {
      "minimum": 100,
      "maximum": 10000000,
      "message": "Enter a price from S$1 to S$100,000."
    },
    "extraHours": {
      "minimum": 0,
      "maximum": 720,
      "message": "Enter a time from 0 to 720 hours."
    },
    "photoUrl": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "RatingInput": {
    "stars": {
      "minimum": 1,
      "maximum": 5,
      "message": "Choose from 1 to 5 stars."
    },
    "comment": {
      "maxLength": 500
    }
  },
  "JobStatusInput": {
    "finalPriceCents": {
      "minimum": 0,
      "maximum": 2000000000,
      "message": "Enter a price up to the agreed total."
    },
    "workDone": {
      "maxLength": 1000
    },
    "mileageKm": {
      "minimum": 0,
      "maximum": 2000000,
      "message": "Enter a mileage from 0 to 2,000,000 km."
    },
    "reason": {
      "maxLength": 500
    }
  },
  "DelayInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "MessageInput": {
    "clientId": {
      "minLength": 1,
      "maxLength": 64
    },
    "body": {
      "maxLength": 2000
    },
    "photoUrl": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "MessageReadInput": {
    "sequence": {
      "minimum": 0,
      "maximum": 2000000000
    }
  },
  "NotificationReadInput": {
    "ids": {
      "maxItems": 100
    }
  },
  "ReportInput": {
    "details": {
      "maxLength": 500
    }
  },
  "IdentityStartInput": {
    "returnUrl": {
      "minLength": 1,
      "maxLength": 300
    }
  },
  "IdentityConfirmationInput": {
    "code": {
      "minLength": 1,
      "maxLength": 100
    },
    "plates": {
      "maxItems": 50
    }
  }
} as const;
