openapi: 3.1.0
info:
  title: Mimosa API
  version: 1.0.0
  description: |
    Timetables, trip planning and live departures for one region.

    Ids have the form `networkId:gtfsId`. Times are RFC 3339 in the region's UTC offset. Errors are
    RFC 9457 problem details with a stable `code`. Every response has a `Server-Time` header
    (RFC 3339, milliseconds), from which a client corrects its own clock.
paths:
  /plan:
    post:
      operationId: planTrip
      summary: Plan up to 5 itineraries
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PlanRequest" }
      responses:
        "200":
          description: The itineraries, or the reason why there is none.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PlanResponse" }
        default: { $ref: "#/components/responses/Problem" }
  /departures:
    get:
      operationId: listDepartures
      summary: List the next departures, up to 10 per requested stop, within 90 minutes
      parameters:
        - name: stopId
          in: query
          required: true
          description: A platform or its parent stop. 404 `unknownStop` when no requested stop exists.
          schema:
            type: array
            minItems: 1
            maxItems: 50
            items: { type: string }
      responses:
        "200":
          description: Departures ordered by expected time.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DepartureList" }
        default: { $ref: "#/components/responses/Problem" }
  /trip:
    get:
      operationId: getTripStatus
      summary: Get every call of one trip on one service date, with live times and its vehicle
      parameters:
        - { name: tripId, in: query, required: true, schema: { type: string } }
        - { name: serviceDate, in: query, required: true, schema: { $ref: "#/components/schemas/Date" } }
      responses:
        "200":
          description: The trip. 404 `unknownTrip` when it does not run on that date.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TripStatus" }
        default: { $ref: "#/components/responses/Problem" }
  /alerts:
    get:
      operationId: listAlerts
      summary: List active and upcoming alerts, in the language of `Accept-Language`
      parameters:
        - name: networks
          in: query
          description: Comma-separated network ids. All networks when absent or empty.
          schema: { type: string }
      responses:
        "200":
          description: Active alerts first, then by severity.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AlertList" }
        default: { $ref: "#/components/responses/Problem" }
  /vehicles:
    get:
      operationId: listVehicles
      summary: List the live vehicle positions of a line
      parameters:
        - { name: lineId, in: query, required: true, schema: { type: string } }
      responses:
        "200":
          description: The vehicles. 404 `unknownLine` when the line does not exist.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/VehicleList" }
        default: { $ref: "#/components/responses/Problem" }
  /bikes:
    get:
      operationId: listBikeStations
      summary: List bike stations whose status is less than 10 minutes old
      responses:
        "200":
          description: The stations.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BikeStationList" }
        default: { $ref: "#/components/responses/Problem" }
  /geocode:
    get:
      operationId: searchPlaces
      summary: Complete an address, a locality or a named place
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
        - { name: lat, in: query, schema: { $ref: "#/components/schemas/Latitude" } }
        - { name: lon, in: query, schema: { $ref: "#/components/schemas/Longitude" } }
      responses:
        "200":
          description: Best match first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PlaceSuggestionList" }
        default: { $ref: "#/components/responses/Problem" }
  /timetable/version:
    get:
      operationId: getTimetableVersion
      summary: Get the version of the timetable bundle and the freshness of each network
      responses:
        "200":
          description: The current version, with an ETag.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TimetableVersion" }
        "304": { description: "`If-None-Match` names the current ETag." }
        default: { $ref: "#/components/responses/Problem" }
  /timetable/bundle:
    get:
      operationId: getTimetableBundle
      summary: Get the whole static timetable
      responses:
        "200":
          description: The bundle, compressed, with an ETag.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TimetableBundle" }
        "304": { description: "`If-None-Match` names the current ETag." }
        default: { $ref: "#/components/responses/Problem" }
  /diagnostics:
    post:
      operationId: createDiagnosticReport
      summary: Store an error report that a rider chose to send, for 30 days
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DiagnosticReport" }
      responses:
        "202": { description: The report is stored. }
        default: { $ref: "#/components/responses/Problem" }
  /deletion-requests:
    post:
      operationId: createDeletionRequest
      summary: Request the deletion of an install's reports. Idempotent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeletionRequest" }
      responses:
        "202": { description: The request is stored and will be carried out. }
        default: { $ref: "#/components/responses/Problem" }
  /realtime:
    get:
      operationId: openRealtimeSocket
      summary: Open a WebSocket that pushes changes
      description: The client sends `RealtimeSubscription` and receives `RealtimeMessage`, as JSON text frames.
      responses:
        "101": { description: The connection is upgraded. }
        default: { $ref: "#/components/responses/Problem" }
  /healthz:
    get:
      operationId: getHealth
      summary: Check that the process is alive. `HEAD` works too.
      responses:
        "200": { description: The process is alive. }
  /readyz:
    get:
      operationId: getReadiness
      summary: Check that a timetable is loaded. `HEAD` works too.
      responses:
        "200": { description: A timetable is loaded. }
        default: { $ref: "#/components/responses/Problem" }
components:
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }
  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: "#/components/schemas/ProblemCode" }
        detail: { type: string }
        field: { type: string, description: "The invalid parameter or body field, such as `origin.lat`." }
    ProblemCode:
      type: string
      enum:
        - invalidRequest
        - bodyTooLarge
        - queryTooLong
        - rateLimited
        - notFound
        - methodNotAllowed
        - unknownStop
        - unknownLine
        - unknownTrip
        - noTimetable
        - sameOriginAndDestination
        - notReady
        - unavailable
        - internalError

    Date: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$', description: "A date in the region, YYYY-MM-DD." }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Coordinate:
      type: array
      description: "[lat, lon]"
      minItems: 2
      maxItems: 2
      items: { type: number, format: double }
    Polyline: { type: string, description: "Encoded polyline with 5 decimal digits." }
    Colour: { type: string, pattern: "^#[0-9A-Fa-f]{6}$" }
    Wheelchair: { type: string, enum: [unknown, "yes", "no"] }
    TransitMode: { type: string, enum: [bus, train] }
    TravelMode: { type: string, enum: [bus, bike, train] }
    LegMode: { type: string, enum: [walk, bus, bike, train] }
    TimeMode: { type: string, enum: [now, departAt, arriveBy] }
    CallStatus: { type: string, enum: [live, scheduled, cancelled] }
    BookingRule:
      type: object
      description: The ride needs a reservation. A text that the feed does not give is empty.
      required: [message, phoneNumber, url]
      properties:
        message: { type: string }
        phoneNumber: { type: string }
        url: { type: string }

    Place:
      type: object
      required: [lat, lon]
      properties:
        label: { type: string, maxLength: 200 }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        stopId:
          type: [string, "null"]
          description: A platform or its parent stop. The coordinates are used when the timetable no longer has it.
    PlanRequest:
      type: object
      required: [origin, destination]
      properties:
        origin: { $ref: "#/components/schemas/Place" }
        destination: { $ref: "#/components/schemas/Place" }
        timeMode: { $ref: "#/components/schemas/TimeMode" }
        time:
          type: [string, "null"]
          format: date-time
          description: Required for `departAt` and `arriveBy`; ignored for `now`, the default `timeMode`.
        modes:
          type: array
          description: Bus and train when absent.
          minItems: 1
          items: { $ref: "#/components/schemas/TravelMode" }
        walkSpeedKmh: { type: number, format: double, minimum: 3, maximum: 6, description: "4.5 when absent." }
        maxWalkM: { type: integer, minimum: 200, maximum: 2000, description: "1,000 when absent." }
        stepFree: { type: boolean }
        allowBike: { type: boolean }
        allowUnknownAccess: { type: boolean, description: "With `stepFree`, also use stops whose access is unknown." }
        cursor:
          type: [string, "null"]
          maxLength: 1000
          description: The `earlierCursor` or `laterCursor` of a response to the same request.
    NoResultReason:
      type: string
      enum: [outsideServiceArea, noStopNearOrigin, noStopNearDestination, noStepFreeRoute, noService]
    PlanResponse:
      type: object
      required:
        [itineraries, noResultReason, nextServiceDate, networksWithoutTimetable, networksWithoutAccessData, earlierCursor, laterCursor]
      properties:
        itineraries:
          type: array
          maxItems: 5
          items: { $ref: "#/components/schemas/Itinerary" }
        noResultReason:
          oneOf: [{ $ref: "#/components/schemas/NoResultReason" }, { type: "null" }]
        nextServiceDate:
          type: [string, "null"]
          description: With `noService`, the next date within 7 days that has an itinerary (YYYY-MM-DD).
        networksWithoutTimetable:
          type: array
          description: Networks whose timetable does not cover the requested date.
          items: { $ref: "#/components/schemas/NetworkSummary" }
        networksWithoutAccessData:
          type: array
          description: With `noStepFreeRoute`, the networks that this trip needs and that do not publish step-free access.
          items: { $ref: "#/components/schemas/NetworkSummary" }
        earlierCursor: { type: [string, "null"] }
        laterCursor: { type: [string, "null"] }
    NetworkSummary:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }
    Itinerary:
      type: object
      required: [id, departAt, arriveAt, durationMin, transfers, walkMin, legs]
      properties:
        id: { type: string, description: "The same for the same rides, whatever their delays." }
        departAt: { type: string, format: date-time }
        arriveAt: { type: string, format: date-time }
        durationMin: { type: integer }
        transfers: { type: integer }
        walkMin: { type: integer }
        legs:
          type: array
          items: { $ref: "#/components/schemas/Leg" }
    Leg:
      type: object
      required:
        - mode
        - lineId
        - fromStopId
        - toStopId
        - fromCoord
        - toCoord
        - from
        - to
        - start
        - end
        - scheduledStart
        - scheduledEnd
        - distanceM
        - geometry
        - followsStreets
        - realtime
        - receivedAt
        - alertIds
        - line
        - network
        - tripId
        - serviceDate
        - headsign
        - intermediateStops
        - isInSeatTransfer
        - isLastOfDay
        - minTransferSec
        - bookingRule
      properties:
        mode: { $ref: "#/components/schemas/LegMode" }
        lineId: { type: [string, "null"] }
        fromStopId: { type: [string, "null"] }
        toStopId: { type: [string, "null"] }
        fromCoord: { $ref: "#/components/schemas/Coordinate" }
        toCoord: { $ref: "#/components/schemas/Coordinate" }
        from: { $ref: "#/components/schemas/LegEndpoint" }
        to: { $ref: "#/components/schemas/LegEndpoint" }
        start: { type: string, format: date-time, description: "Live when `realtime` is true." }
        end: { type: string, format: date-time }
        scheduledStart: { type: string, format: date-time, description: "Equal to `start` on a walk or bike leg." }
        scheduledEnd: { type: string, format: date-time }
        distanceM: { type: integer }
        geometry: { $ref: "#/components/schemas/Polyline" }
        followsStreets:
          type: boolean
          description: The walk or bike leg was routed on streets. Otherwise it is estimated, and not verified as step-free.
        realtime: { type: boolean }
        receivedAt: { type: [string, "null"], format: date-time }
        alertIds:
          type: array
          items: { type: string }
        line:
          oneOf: [{ $ref: "#/components/schemas/Line" }, { type: "null" }]
        network:
          oneOf: [{ $ref: "#/components/schemas/NetworkSummary" }, { type: "null" }]
        tripId: { type: [string, "null"] }
        serviceDate: { type: [string, "null"] }
        headsign: { type: [string, "null"] }
        intermediateStops:
          type: array
          items: { $ref: "#/components/schemas/IntermediateStop" }
        isInSeatTransfer: { type: boolean, description: "The rider stays on the previous leg's vehicle." }
        isLastOfDay: { type: boolean, description: "No later trip of this line serves both stops on this service date." }
        minTransferSec:
          type: [integer, "null"]
          description: On a ride after a transfer, the minimum time since the previous ride's arrival, walk included.
        bookingRule:
          oneOf: [{ $ref: "#/components/schemas/BookingRule" }, { type: "null" }]
    LegEndpoint:
      type: object
      description: A stop, a bike station, or the request's own place (its `label`, and no other field).
      required: [name]
      properties:
        name: { type: string }
        parentStopId: { type: string }
        code: { type: string }
        platform: { type: string }
        wheelchair: { $ref: "#/components/schemas/Wheelchair" }
        callIndex: { type: integer, description: "On a ride, the index in `TripStatus.calls`." }
        bikeStation: { $ref: "#/components/schemas/BikeStation" }
    IntermediateStop:
      type: object
      required: [stopId, name, coord, time, isSkipped]
      properties:
        stopId: { type: string }
        name: { type: string }
        coord: { $ref: "#/components/schemas/Coordinate" }
        time: { type: string, format: date-time }
        isSkipped: { type: boolean }

    DepartureList:
      type: object
      required: [departures]
      properties:
        departures:
          type: array
          items: { $ref: "#/components/schemas/Departure" }
    Departure:
      type: object
      description: Identified by `tripId`, `serviceDate` and `callIndex`.
      required:
        [tripId, serviceDate, callIndex, lineId, stopId, parentStopId, headsign, scheduledTime, estimatedTime, delaySec, status, receivedAt, bookingRule]
      properties:
        tripId: { type: string }
        serviceDate: { $ref: "#/components/schemas/Date" }
        callIndex: { type: integer, description: "Index of the call in the trip's pattern." }
        lineId: { type: string }
        stopId: { type: string, description: The platform. }
        parentStopId: { type: string }
        headsign: { type: string }
        scheduledTime: { type: string, format: date-time }
        estimatedTime: { type: [string, "null"], format: date-time }
        delaySec: { type: integer }
        status: { $ref: "#/components/schemas/CallStatus" }
        receivedAt:
          type: [string, "null"]
          format: date-time
          description: The last accepted poll. An estimate expires 120 s later; a cancellation does not.
        bookingRule:
          oneOf: [{ $ref: "#/components/schemas/BookingRule" }, { type: "null" }]
    TripStatus:
      type: object
      required: [tripId, serviceDate, lineId, headsign, isCancelled, receivedAt, calls, vehicle]
      properties:
        tripId: { type: string }
        serviceDate: { $ref: "#/components/schemas/Date" }
        lineId: { type: string }
        headsign: { type: string }
        isCancelled: { type: boolean }
        receivedAt: { type: [string, "null"], format: date-time }
        calls:
          type: array
          items: { $ref: "#/components/schemas/TripCall" }
        vehicle:
          oneOf: [{ $ref: "#/components/schemas/Vehicle" }, { type: "null" }]
    TripCall:
      type: object
      required: [stopId, name, scheduledArrival, scheduledDeparture, estimatedArrival, estimatedDeparture, status]
      properties:
        stopId: { type: string }
        name: { type: string }
        scheduledArrival: { type: string, format: date-time }
        scheduledDeparture: { type: string, format: date-time }
        estimatedArrival: { type: [string, "null"], format: date-time }
        estimatedDeparture: { type: [string, "null"], format: date-time }
        status: { $ref: "#/components/schemas/CallStatus" }
    VehicleList:
      type: object
      required: [vehicles]
      properties:
        vehicles:
          type: array
          items: { $ref: "#/components/schemas/Vehicle" }
    Vehicle:
      type: object
      required: [id, lineId, tripId, direction, lat, lon, bearing, updatedAt]
      properties:
        id: { type: string }
        lineId: { type: string }
        tripId: { type: [string, "null"] }
        direction: { type: [integer, "null"] }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        bearing: { type: [number, "null"], format: double }
        updatedAt: { type: string, format: date-time }
    AlertList:
      type: object
      required: [alerts]
      properties:
        alerts:
          type: array
          items: { $ref: "#/components/schemas/Alert" }
    AlertSeverity: { type: string, enum: [info, warning, severe] }
    AlertState: { type: string, enum: [upcoming, active, expired] }
    Alert:
      type: object
      required: [id, networkIds, lineIds, stopIds, affectedStopIds, tripIds, severity, header, description, url, start, end, state]
      properties:
        id: { type: string }
        networkIds: { type: array, items: { type: string } }
        lineIds: { type: array, items: { type: string } }
        stopIds:
          type: array
          description: Platforms or parent stops that are affected whatever the line.
          items: { type: string }
        affectedStopIds:
          type: array
          description: Platforms or parent stops that are affected only for `lineIds`.
          items: { type: string }
        tripIds: { type: array, items: { type: string } }
        severity: { $ref: "#/components/schemas/AlertSeverity" }
        header: { type: string }
        description: { type: string, description: Plain text. }
        url: { type: [string, "null"], description: An http or https address. }
        start: { type: string, format: date-time }
        end: { type: [string, "null"], format: date-time }
        state: { $ref: "#/components/schemas/AlertState" }
    RealtimeSubscription:
      type: object
      description: Replaces the connection's subscription. The server answers with the current state of each topic.
      properties:
        stopIds: { type: array, maxItems: 50, items: { type: string } }
        lineIds: { type: array, maxItems: 10, items: { type: string } }
        alerts: { type: boolean }
    RealtimeMessageType: { type: string, enum: [departures, vehicles, alerts] }
    RealtimeMessage:
      type: object
      description: |
        `departures` has `stopId` (as subscribed) and `departures`; `vehicles` has `lineId` and `vehicles`.
        `alerts` has `alertsVersion`, which differs whenever `/alerts` has changed.
      required: [type]
      properties:
        type: { $ref: "#/components/schemas/RealtimeMessageType" }
        stopId: { type: string }
        departures: { type: array, items: { $ref: "#/components/schemas/Departure" } }
        lineId: { type: string }
        vehicles: { type: array, items: { $ref: "#/components/schemas/Vehicle" } }
        alertsVersion: { type: string }

    BikeStationList:
      type: object
      required: [stations]
      properties:
        stations:
          type: array
          items: { $ref: "#/components/schemas/BikeStation" }
    BikeStation:
      type: object
      required: [id, name, lat, lon, freeBikes, emptySlots, updatedAt]
      properties:
        id: { type: string }
        name: { type: string }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        freeBikes: { type: integer, description: Bicycles that can be rented now. }
        emptySlots: { type: [integer, "null"], description: Null for a parking zone with no capacity limit. }
        updatedAt: { type: string, format: date-time }
    PlaceSuggestionList:
      type: object
      required: [places]
      properties:
        places:
          type: array
          items: { $ref: "#/components/schemas/PlaceSuggestion" }
    PlaceKind: { type: string, enum: [address, street, locality, school, hospital, beach, venue] }
    PlaceSuggestion:
      type: object
      required: [label, name, locality, kind, lat, lon, stopId]
      properties:
        label: { type: string, examples: ["1 Boulevard de la Croisette, Cannes"] }
        name: { type: string, examples: ["1 Boulevard de la Croisette"] }
        locality: { type: string, examples: [Cannes] }
        kind: { $ref: "#/components/schemas/PlaceKind" }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        stopId: { type: [string, "null"] }

    TimetableVersion:
      type: object
      required: [version, networks]
      properties:
        version: { type: string, description: Differs whenever the bundle's content does. }
        networks:
          type: array
          items: { $ref: "#/components/schemas/NetworkFreshness" }
    NetworkFreshness:
      type: object
      required: [id, importedAt]
      properties:
        id: { type: string }
        importedAt: { type: [string, "null"], format: date-time, description: The last successful import. }
    TimetableBundle:
      type: object
      description: A field named `…Index` or `…Indexes` refers to the bundle's array of that name.
      required: [version, region, networks, stops, lines, shapes, bookingRules, serviceDays, services, patterns]
      properties:
        version: { type: string }
        region: { $ref: "#/components/schemas/Region" }
        networks: { type: array, items: { $ref: "#/components/schemas/Network" } }
        stops: { type: array, items: { $ref: "#/components/schemas/Stop" } }
        lines: { type: array, items: { $ref: "#/components/schemas/Line" } }
        shapes: { type: array, items: { $ref: "#/components/schemas/Polyline" } }
        bookingRules: { type: array, items: { $ref: "#/components/schemas/BookingRule" } }
        serviceDays:
          type: array
          description: Every date that some network covers, ascending.
          items: { $ref: "#/components/schemas/ServiceDay" }
        services:
          type: array
          description: For each service, its ascending indexes in `serviceDays`.
          items: { type: array, items: { type: integer } }
        patterns: { type: array, items: { $ref: "#/components/schemas/LinePattern" } }
    Region:
      type: object
      required: [timezone, boundingBox, isSample, dataSources]
      properties:
        timezone: { type: string }
        boundingBox:
          type: array
          description: "[west, south, east, north]"
          items: { type: number, format: double }
        isSample: { type: boolean, description: The timetable is invented. }
        dataSources: { type: array, items: { $ref: "#/components/schemas/DataSource" } }
    DataSource:
      type: object
      required: [name, publisher, licence]
      properties:
        name: { type: string }
        publisher: { type: string }
        licence: { type: string }
        url: { type: string }
    Network:
      type: object
      required: [id, name, area, colour, validFrom, validUntil, hasRealtime, hasAlerts, ticketing]
      properties:
        id: { type: string }
        name: { type: string }
        area: { type: string }
        colour: { $ref: "#/components/schemas/Colour" }
        validFrom: { type: [string, "null"], description: First covered date; null without a timetable. }
        validUntil: { type: [string, "null"], description: "Last covered date, inclusive." }
        uncoveredDates:
          type: array
          description: Dates from `validFrom` to `validUntil` that lie between two feeds and have no timetable.
          items: { $ref: "#/components/schemas/Date" }
        hasRealtime: { type: boolean, description: The network publishes trip updates. }
        hasAlerts: { type: boolean, description: The network publishes alerts. }
        ticketing: { $ref: "#/components/schemas/Ticketing" }
    Ticketing:
      type: object
      properties:
        appName: { type: string }
        appUrl: { type: string, description: An address that opens the installed app. }
        androidPackage: { type: string }
        appStoreId: { type: string }
        webUrl: { type: string }
    Stop:
      type: object
      description: A parent stop (`parentId` null), which riders see, or one of its platforms, where trips call.
      required: [id, networkId, code, name, lat, lon, wheelchair, parentId]
      properties:
        id: { type: string }
        networkId: { type: string }
        code: { type: string }
        name: { type: string }
        lat: { $ref: "#/components/schemas/Latitude" }
        lon: { $ref: "#/components/schemas/Longitude" }
        wheelchair: { $ref: "#/components/schemas/Wheelchair" }
        parentId: { type: [string, "null"] }
        platform: { type: string }
        locality: { type: string, description: "The parent stop's town, when the region has addresses." }
    Line:
      type: object
      required: [id, networkId, shortName, longName, mode, colour, textColour]
      properties:
        id: { type: string }
        networkId: { type: string }
        shortName: { type: string }
        longName: { type: string }
        mode: { $ref: "#/components/schemas/TransitMode" }
        colour: { $ref: "#/components/schemas/Colour" }
        textColour: { $ref: "#/components/schemas/Colour" }
    ServiceDay:
      type: object
      required: [date, startsAt]
      properties:
        date: { $ref: "#/components/schemas/Date" }
        startsAt: { type: integer, format: int64, description: "Unix seconds from which that date's trips count." }
    LinePattern:
      type: object
      description: |
        Trips of one line with the same calls. Trip `t` leaves call `c` at
        `serviceDay.startsAt + trips.startTimes[t] + profiles[trips.profileIndexes[t]].departures[c]`.
      required: [id, lineIndex, mode, direction, headsign, callHeadsigns, stopIndexes, noBoardingCalls, noAlightingCalls, bookingCalls, shapeIndex, profiles, trips]
      properties:
        id: { type: string }
        lineIndex: { type: integer }
        mode: { $ref: "#/components/schemas/TransitMode" }
        direction: { type: integer, minimum: 0, maximum: 1 }
        headsign: { type: string }
        callHeadsigns:
          type: array
          description: The calls whose headsign differs from the pattern's.
          items: { $ref: "#/components/schemas/CallHeadsign" }
        stopIndexes: { type: array, items: { type: integer } }
        noBoardingCalls:
          type: array
          description: Call indexes that are no departure. Always includes the last call.
          items: { type: integer }
        noAlightingCalls: { type: array, items: { type: integer } }
        bookingCalls:
          type: array
          description: The calls that need a reservation.
          items: { $ref: "#/components/schemas/BookingCall" }
        shapeIndex: { type: integer }
        profiles: { type: array, items: { $ref: "#/components/schemas/TimeProfile" } }
        trips: { $ref: "#/components/schemas/PatternTrips" }
    CallHeadsign:
      type: object
      required: [callIndex, headsign]
      properties:
        callIndex: { type: integer }
        headsign: { type: string }
    BookingCall:
      type: object
      required: [callIndex, bookingRuleIndex]
      properties:
        callIndex: { type: integer }
        bookingRuleIndex: { type: integer }
    TimeProfile:
      type: object
      description: Seconds after the trip's start time, for each call.
      required: [departures]
      properties:
        departures: { type: array, items: { type: integer } }
        arrivals: { type: array, items: { type: integer }, description: Absent when equal to `departures`. }
    PatternTrips:
      type: object
      description: Parallel arrays, ordered by start time.
      required: [ids, startTimes, profileIndexes, serviceIndexes]
      properties:
        ids: { type: array, items: { type: string } }
        startTimes: { type: array, items: { type: integer } }
        profileIndexes: { type: array, items: { type: integer }, description: Indexes in the pattern's `profiles`. }
        serviceIndexes: { type: array, items: { type: integer } }

    DiagnosticReport:
      type: object
      required: [installId, errorName, stack, appVersion, platform]
      properties:
        installId: { type: string, format: uuid }
        errorName: { type: string, maxLength: 100 }
        stack: { type: string, maxLength: 10000, description: "Stack frames only: an error's message could hold search text." }
        appVersion: { type: string, maxLength: 40 }
        platform: { type: string, maxLength: 40, description: Operating system and version. }
    DeletionRequest:
      type: object
      required: [installId]
      properties:
        installId: { type: string, format: uuid }
